import {
  formatPosition,
  getDeviationHeading,
  getSourceName,
  listReportFields,
  listReportTexts,
  listTimelineEntries,
} from '@domain/deviations/descriptions';
import {
  isIncident,
  isOverdue,
  STATUS_TONES,
} from '@domain/deviations/deviation';
import {translatePresetSentences, translatePresetTitle} from '@domain/presets';
import {readDeviationDetails} from '@redux/deviations/deviationReads';
import {
  createFieldList,
  createHeading,
  createNotice,
  createParagraph,
  createPhotoList,
  createTable,
} from '../blocks';

function listReportBlocks(context, details) {
  const {t, format} = context;
  const {deviation, events, machine} = details;
  const isConfidential =
    isIncident(deviation) || events.some(event => event.isConfidential);
  return [
    isConfidential &&
      createNotice(t('deviations.confidentialReport'), 'warning'),
    createFieldList([
      [t('deviations.type'), t(`deviations.types.${deviation.type}`)],
      [t('deviations.occurredAt'), format.formatDateTime(deviation.occurredAt)],
      ...listReportFields(t, details),
      [t('deviations.position'), formatPosition(deviation)],
      [
        t('deviations.machine'),
        machine && {text: machine.name, note: machine.serial},
      ],
      [t('deviations.source'), getSourceName(context, details)],
    ]),
    ...listReportTexts(t, deviation).map(([label, text]) =>
      createParagraph(text, label),
    ),
    createPhotoList(deviation.photoKeys, t('deviations.photos')),
  ];
}

function listFollowUpBlocks({t, format, today}, {deviation, userNames}) {
  const {status, dueOn, closedAt} = deviation;
  return [
    createHeading(t('deviations.followUp')),
    createFieldList([
      [
        t('common.status'),
        {text: t(`deviations.statuses.${status}`), tone: STATUS_TONES[status]},
      ],
      [
        t('deviations.assignee'),
        userNames[deviation.assigneeId] ?? t('deviations.unassigned'),
      ],
      [
        t('deviations.dueOn'),
        dueOn && {
          text: format.formatDate(dueOn, 'full'),
          note: isOverdue(deviation, today) ? t('deviations.overdue') : '',
        },
      ],
      [t('deviations.closedAt'), closedAt && format.formatDateTime(closedAt)],
    ]),
    createParagraph(
      translatePresetSentences(t, deviation.correctiveAction),
      t('deviations.correctiveAction'),
    ),
  ];
}

function listTimelineBlocks({t, format}, details) {
  const entries = listTimelineEntries(t, details);
  return [
    createHeading(t('deviations.timeline')),
    createTable({
      columns: [
        t('deviations.time'),
        t('common.employee'),
        t('deviations.event'),
      ],
      rows: entries.map(({createdAt, userName, title, text}) => [
        format.formatDateTime(createdAt),
        userName,
        text ? `${title}: ${text}` : title,
      ]),
    }),
    details.deviation.syncState !== 'synced' &&
      createParagraph(t('deviations.timelineIncomplete')),
    ...entries.map(({photoKeys, userName, createdAt}) =>
      createPhotoList(
        photoKeys,
        t('deviations.photosFrom', {
          name: userName,
          time: format.formatDateTime(createdAt),
        }),
      ),
    ),
  ];
}

/**
 * @param {import('../blocks').ReportContext} context
 * @param {import('@domain/deviations/deviation').Deviation} deviation
 * @param {{omitsConfidentialEvents?: boolean}} [options] Omits the events from when it was an incident.
 * @returns {Promise<import('../blocks').Report>}
 */
export async function buildDeviationReport(context, deviation, options = {}) {
  const details = await readDeviationDetails(context.reader, deviation);
  if (options.omitsConfidentialEvents) {
    details.events = details.events.filter(event => !event.isConfidential);
  }
  return {
    title: getDeviationHeading(context.t, deviation),
    subtitle: translatePresetTitle(context.t, deviation.title),
    blocks: [
      ...listReportBlocks(context, details),
      ...listFollowUpBlocks(context, details),
      ...listTimelineBlocks(context, details),
    ],
  };
}
