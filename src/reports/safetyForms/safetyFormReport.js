import {getProjectLabel} from '@domain/projects';
import {hasSigned, STATE_TONES} from '@domain/safetyForms/attendance';
import {hasList, isFinal} from '@domain/safetyForms/form';
import {translateForm} from '@domain/safetyForms/phrases';
import {getHighestRiskScore} from '@domain/safetyForms/risk';
import {joinTexts} from '@domain/text';
import {readParticipants} from '@redux/safetyForms/formReads';
import {
  createFieldList,
  createHeading,
  createNotice,
  createParagraph,
  createSignatureList,
  createTable,
} from '../blocks';
import {
  createRiskCell,
  listAgendaBlocks,
  listFindingBlocks,
  listStepBlocks,
} from './contentBlocks';

async function createSummary({reader, t, format}, form) {
  const project = await reader.getRecord('project', form.projectId);
  const author = await reader.getRecord('user', form.userId);
  const finalizer = await reader.getRecord('user', form.finalizedById);
  return createFieldList([
    [
      t('common.project'),
      {text: getProjectLabel(project), note: project?.address},
    ],
    [t('common.date'), format.formatDate(form.date, 'full')],
    [t('safetyForms.location'), form.locationText],
    [t('safetyForms.author'), author?.name],
    [
      t('safetyForms.finalizedBy'),
      isFinal(form)
        ? {text: finalizer?.name, note: format.formatDateTime(form.finalizedAt)}
        : null,
    ],
    [
      t('safetyForms.highestRisk'),
      createRiskCell(t, getHighestRiskScore(form.steps)),
    ],
  ]);
}

/** An outdated signature is named but not printed, since it does not cover this content. */
function listSignatureBlocks({t, format}, participants) {
  const unsignedParticipants = participants.filter(
    participant => !hasSigned(participant),
  );
  const signatures = participants
    .filter(hasSigned)
    .map(({name, employer, signature}) => ({
      key: signature.key,
      name,
      caption: joinTexts(
        [employer, format.formatDateTime(signature.signedAt)],
        '\n',
      ),
    }));
  const rows = unsignedParticipants.map(
    ({name, employer, state, signature}) => [
      {text: name, note: employer},
      {
        text: t(`safetyForms.states.${state}`),
        tone: STATE_TONES[state],
        note:
          signature &&
          t('safetyForms.signedEarlierVersion', {
            time: format.formatDateTime(signature.signedAt),
          }),
      },
    ],
  );
  return [
    createHeading(t('safetyForms.signatures')),
    createSignatureList(signatures),
    rows.length > 0 &&
      createTable({
        columns: [t('safetyForms.report.unsigned'), t('common.status')],
        rows,
      }),
  ];
}

/**
 * @param {import('../blocks').ReportContext} context
 * @param {import('@domain/safetyForms/form').SafetyForm} storedForm
 * @returns {Promise<import('../blocks').Report>}
 */
export async function buildSafetyFormReport(context, storedForm) {
  const {reader, t, format, language} = context;
  const form = translateForm(storedForm, language);
  return {
    title:
      form.kind === 'sja'
        ? t('safetyForms.report.sjaTitle')
        : t(`safetyForms.kinds.${form.kind}`),
    subtitle: joinTexts([format.formatDate(form.date, 'numeric'), form.title]),
    blocks: [
      !isFinal(form) &&
        createNotice(t('safetyForms.report.draftNotice'), 'warning'),
      await createSummary(context, form),
      ...(hasList(form, 'steps') ? listStepBlocks(context, form) : []),
      ...(hasList(form, 'findings')
        ? await listFindingBlocks(context, form)
        : []),
      ...(hasList(form, 'agenda') ? listAgendaBlocks(context, form) : []),
      createParagraph(form.notes, t('safetyForms.notes')),
      ...listSignatureBlocks(context, await readParticipants(reader, form)),
    ],
  };
}
