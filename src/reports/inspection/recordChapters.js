import {getOsloDate} from '@domain/calendar';
import {
  isIncident,
  isOverdue,
  STATUS_TONES,
} from '@domain/deviations/deviation';
import {listChapterForms} from '@domain/inspection/chapters';
import {getPublicTitle} from '@domain/inspection/descriptions';
import {getFormTitle, isFinal} from '@domain/safetyForms/form';
import {createNotice, createRecordTitle} from '../blocks';
import {buildDeviationReport} from '../deviations/deviationReport';
import {buildSafetyFormReport} from '../safetyForms/safetyFormReport';
import {createLimitedTable, limitPhotos} from './limits';

/** How many records each chapter prints in full, and how many of their photos. */
const LIMITS = {
  analyses: {recordCount: 20, photoCount: 0},
  rounds: {recordCount: 8, photoCount: 6},
  meetings: {recordCount: 8, photoCount: 0},
  deviations: {recordCount: 25, photoCount: 10},
};

function listPrintableDeviations({deviations}) {
  const printable = deviations.filter(deviation => !isIncident(deviation));
  return [
    ...printable.filter(({status}) => status !== 'closed'),
    ...printable.filter(({status}) => status === 'closed'),
  ];
}

/** Returns the records that a chapter prints in full, or undefined for a chapter that has only tables. */
export function listPrintedRecords(records, chapterName) {
  if (!LIMITS[chapterName]) {
    return undefined;
  }
  const candidates =
    chapterName === 'deviations'
      ? listPrintableDeviations(records)
      : listChapterForms(records, chapterName);
  return candidates.slice(0, LIMITS[chapterName].recordCount);
}

/** A table of all the chapter's records, then those that are printed in full. */
async function buildChapter(context, {records, name}, table, buildReport) {
  const {t} = context;
  const printed = listPrintedRecords(records, name);
  const blocks = [];
  for (const record of printed) {
    const report = await buildReport(record);
    blocks.push(
      createRecordTitle(report.title, report.subtitle),
      ...report.blocks,
    );
  }
  const total = table.rows.length;
  const isSinglePrintedRecord = total === 1 && printed.length === 1;
  return [
    printed.length < total &&
      createNotice(
        t('inspection.report.selection', {
          context: name,
          number: printed.length,
          total,
        }),
        'neutral',
      ),
    ...(isSinglePrintedRecord ? [] : createLimitedTable(t, table)),
    ...limitPhotos(t, blocks, LIMITS[name].photoCount),
  ];
}

export function buildFormChapter(context, chapter) {
  const {t, format} = context;
  const table = {
    columns: [
      t('common.date'),
      t('inspection.report.subject'),
      t('common.status'),
    ],
    rows: listChapterForms(chapter.records, chapter.name).map(form => [
      format.formatDate(form.date, 'numeric'),
      getFormTitle(form, t),
      isFinal(form)
        ? {text: t('inspection.report.final'), tone: 'success'}
        : {text: t('reviewStatuses.draft'), tone: 'warning'},
    ]),
  };
  return buildChapter(context, chapter, table, form =>
    buildSafetyFormReport(context, form),
  );
}

export function buildDeviationChapter(context, chapter) {
  const {t, format, today} = context;
  const table = {
    columns: [
      t('common.date'),
      t('checklists.deviation'),
      t('deviations.type'),
      t('deviations.dueOn'),
      {label: t('common.status'), isNumeric: true},
    ],
    rows: chapter.records.deviations.map(deviation => [
      format.formatDate(getOsloDate(deviation.occurredAt), 'numeric'),
      getPublicTitle(t, deviation),
      isIncident(deviation)
        ? {text: t('inspection.report.confidential'), tone: 'neutral'}
        : t(`deviations.types.${deviation.type}`),
      deviation.dueOn && {
        text: format.formatDate(deviation.dueOn, 'numeric'),
        note: isOverdue(deviation, today) ? t('deviations.overdue') : '',
      },
      {
        text: t(`deviations.statuses.${deviation.status}`),
        tone: STATUS_TONES[deviation.status],
      },
    ]),
  };
  return buildChapter(context, chapter, table, deviation =>
    buildDeviationReport(context, deviation, {omitsConfidentialEvents: true}),
  );
}
