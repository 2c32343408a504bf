import {getOsloTime} from '@domain/calendar';
import {getProjectLabel} from '@domain/projects';
import {getReviewStatus} from '@domain/review';
import {
  ENTRY_KINDS,
  getDurationMinutes,
  getEntryDate,
} from '@domain/time/entries';
import {getContractMinutes} from '@domain/time/overtime';
import {capitalizeText, formatDuration} from '@translations/formatters';
import {describeFlags} from '@translations/time/flagTexts';
import {listDistinct, sumBy} from '@utils/collections';
import {createFieldList, createNotice, createTable} from '../blocks';

const STATUS_TONES = {approved: 'success', rejected: 'danger'};

function formatSum(items, getMinutes) {
  const minutes = sumBy(items, getMinutes);
  return minutes ? formatDuration(minutes) : '';
}

/** The cells Break, Worked, Overtime and Absence, for one entry or for all. */
function listDurationCells(entries) {
  const workEntries = entries.filter(entry => entry.kind === 'work');
  const absences = entries.filter(entry => entry.kind !== 'work');
  return [
    formatSum(workEntries, entry => entry.breakMin),
    formatSum(workEntries, getDurationMinutes),
    formatSum(workEntries, entry => entry.overtimeMin),
    formatSum(absences, getDurationMinutes),
  ];
}

async function buildRow({reader, t, format}, entry) {
  const date = getEntryDate(entry);
  const status = getReviewStatus(entry);
  return [
    `${capitalizeText(format.formatDate(date, 'weekdayShort'))}\u00a0${format.formatDate(date, 'day')}`,
    entry.kind === 'work'
      ? getProjectLabel(await reader.getRecord('project', entry.projectId))
      : t(`time.kinds.${entry.kind}`),
    getOsloTime(entry.start),
    entry.end && getOsloTime(entry.end),
    ...listDurationCells([entry]),
    entry.syncState === 'synced'
      ? {
          text: t(`reviewStatuses.${status}`),
          tone: STATUS_TONES[status] ?? 'neutral',
        }
      : {text: t(`syncStates.${entry.syncState}`), tone: 'warning'},
  ];
}

function createSummary({t}, {user, period, entries, days}) {
  const contractTexts = [period.firstDate, period.lastDate].map(date =>
    formatDuration(getContractMinutes(user, date)),
  );
  return createFieldList([
    [t('timesheet.employeeNumber'), user.employeeNumber],
    [t('overtime.contract'), listDistinct(contractTexts).join(' → ')],
    [
      t('overtime.statutory'),
      formatDuration(sumBy(days, day => day.statutoryMin)),
    ],
    ...ENTRY_KINDS.filter(kind => kind !== 'work').map(kind => [
      t(`time.kinds.${kind}`),
      formatSum(
        entries.filter(entry => entry.kind === kind),
        getDurationMinutes,
      ),
    ]),
  ]);
}

/**
 * @param {import('../blocks').ReportContext} context
 * @param {import('@redux/time/timesheetReads').Timesheet} timesheet Of one month.
 * @returns {Promise<import('../blocks').Report>}
 */
export async function buildTimesheetReport(context, timesheet) {
  const {t, format} = context;
  const {user, period, entries, flags} = timesheet;
  const toNumericColumn = label => ({label, isNumeric: true});
  const flagTexts = describeFlags(flags, t, date =>
    format.formatDate(date, 'dayMonth'),
  );
  return {
    title: t('timesheet.title'),
    subtitle: `${user.name}, ${format.formatDate(period.firstDate, 'monthYear')}`,
    blocks: [
      createSummary(context, timesheet),
      createTable({
        columns: [
          t('common.date'),
          t('common.project'),
          ...[
            t('time.start'),
            t('time.end'),
            t('time.break'),
            t('time.worked'),
            t('time.overtime'),
            t('time.absence'),
          ].map(toNumericColumn),
          t('common.status'),
        ],
        rows: await Promise.all(entries.map(entry => buildRow(context, entry))),
        totals: [
          t('common.total'),
          '',
          '',
          '',
          ...listDurationCells(entries),
          '',
        ],
      }),
      flagTexts.length > 0 && createNotice(flagTexts.join('\n'), 'warning'),
    ],
  };
}
