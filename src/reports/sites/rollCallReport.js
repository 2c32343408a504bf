import {getOsloDate, getOsloTime} from '@domain/calendar';
import {describeOutcome, listPeopleByStatus} from '@domain/sites/rollCall';
import {joinTexts} from '@domain/text';
import {
  createFieldList,
  createNotice,
  createParagraph,
  createTable,
} from '../blocks';

function createPersonRow({t, format}, person) {
  return [
    {text: person.name, note: person.employer},
    person.phone,
    person.inAt
      ? format.formatDateTime(person.inAt)
      : t('sites.rollCall.notCheckedIn'),
    person.accountedAt
      ? {
          text: t('sites.rollCall.accountedAt', {
            time: getOsloTime(person.accountedAt),
          }),
          tone: 'success',
        }
      : {text: t('sites.rollCall.missing'), tone: 'danger'},
  ];
}

/**
 * @param {import('../blocks').ReportContext} context
 * @returns {Promise<import('../blocks').Report>}
 */
export async function buildRollCallReport(context, rollCall) {
  const {reader, t, format} = context;
  const {siteId, userId, startedAt, finishedAt, note} = rollCall;
  const site = await reader.getRecord('site', siteId);
  const supervisor = await reader.getRecord('user', userId);
  const outcome = describeOutcome(t, rollCall);
  return {
    title: t('sites.rollCall.title'),
    subtitle: joinTexts(
      [site?.name, format.formatDate(getOsloDate(startedAt), 'full')],
      ', ',
    ),
    blocks: [
      createFieldList([
        [t('sites.rollCall.started'), format.formatDateTime(startedAt)],
        [t('sites.rollCall.finished'), format.formatDateTime(finishedAt)],
        [t('sites.rollCall.ledBy'), supervisor?.name],
      ]),
      createNotice(outcome.label, outcome.tone),
      createParagraph(note, t('sites.rollCall.note')),
      createTable({
        columns: [
          t('sites.fields.name'),
          t('sites.fields.phone'),
          t('sites.stay.in'),
          t('common.status'),
        ],
        rows: listPeopleByStatus(rollCall).map(person =>
          createPersonRow(context, person),
        ),
      }),
    ],
  };
}
