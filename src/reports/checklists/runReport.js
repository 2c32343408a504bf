import {getOsloDate} from '@domain/calendar';
import {ANSWER_VALUES, countAnswersWithValue} from '@domain/checklists/answers';
import {getCheckSubject, getRunResult} from '@domain/checklists/run';
import {translateStarterText} from '@domain/checklists/starterTexts';
import {isIncident} from '@domain/deviations/deviation';
import {getPublicTitle} from '@domain/inspection/descriptions';
import {translatePresetSentences} from '@domain/presets';
import {getProjectLabel} from '@domain/projects';
import {joinTexts} from '@domain/text';
import {
  createFieldList,
  createHeading,
  createNotice,
  createSignatureList,
  createTable,
} from '../blocks';
import {
  listCommentBlocks,
  listItemBlocks,
  listPhotoBlocks,
} from './answerBlocks';

/** Incidents are confidential, so they stay out of a PDF that any reader of the run may be given. */
async function listDeviationBlocks({reader, t}, run) {
  const deviations = (
    await reader.listRecords({entity: 'deviation', sourceId: run.id})
  ).filter(deviation => !isIncident(deviation));
  if (deviations.length === 0) {
    return [];
  }
  const rows = await Promise.all(
    deviations.map(async deviation => [
      {
        text: getPublicTitle(t, deviation),
        note: translatePresetSentences(t, deviation.correctiveAction),
      },
      (await reader.getRecord('user', deviation.assigneeId))?.name,
      t(`deviations.statuses.${deviation.status}`),
    ]),
  );
  const columns = [
    t('checklists.deviation'),
    t('checklists.assignee'),
    t('common.status'),
  ];
  return [
    createHeading(t('checklists.deviations')),
    createTable({columns, rows}),
  ];
}

/**
 * @param {import('../blocks').ReportContext} context
 * @param {import('@domain/checklists/run').Run} run A submitted run.
 * @returns {Promise<import('../blocks').Report>}
 */
export async function buildChecklistRunReport(context, run) {
  const {reader, t, format, language} = context;
  const [project, machine, author] = await Promise.all([
    reader.getRecord('project', run.projectId),
    reader.getRecord('machine', run.machineId),
    reader.getRecord('user', run.userId),
  ]);
  const answers = run.answers.map((answer, index) => ({
    ...answer,
    number: index + 1,
    text: translateStarterText(answer.text, language),
  }));
  const signedAt = format.formatDateTime(run.submittedAt);
  const counts = ANSWER_VALUES.map(
    value =>
      `${t(`checklists.values.${value}`)}: ${countAnswersWithValue(answers, value)}`,
  );
  return {
    title: translateStarterText(run.templateName, language),
    subtitle: joinTexts([
      machine?.name ?? getProjectLabel(project),
      format.formatDate(getOsloDate(run.submittedAt), 'full'),
    ]),
    blocks: [
      createFieldList([
        [
          t('common.project'),
          {text: getProjectLabel(project), note: project?.address},
        ],
        [t('checklists.machine'), {text: machine?.name, note: machine?.serial}],
        [
          t('checklists.hoursMeter'),
          run.hoursMeter && t('checklists.hours', {hours: run.hoursMeter}),
        ],
        [t('checklists.signedBy'), author?.name],
        [t('checklists.signed'), signedAt],
        [t('checklists.report.result'), counts.join(' · ')],
      ]),
      getRunResult(run) === 'critical' &&
        createNotice(
          t(`checklists.criticalFound.${getCheckSubject(run)}`),
          'danger',
        ),
      ...listCommentBlocks(context, answers),
      ...(await listDeviationBlocks(context, run)),
      ...listItemBlocks(context, answers),
      createHeading(t('media.signature')),
      createSignatureList([
        {key: run.signatureKey, name: author?.name, caption: signedAt},
      ]),
      ...listPhotoBlocks(context, answers),
    ],
  };
}
