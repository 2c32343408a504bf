import {isFailed} from '@domain/checklists/answers';
import {canEditRun, createRun, toDeviationFields} from '@domain/checklists/run';
import {toSubmittedRun} from '@domain/checklists/runForm';
import {createDeviation} from '@domain/deviations/deviation';
import {readHoursMeter} from '../machines/machineReads';
import {listRunDrafts} from './runDrafts';

/** A machine has one unfinished check per template, which starting that check resumes. */
function isRequestedDraft(draft, {runId, templateId, machineId}) {
  const isSameCheck =
    draft.machineId === machineId && draft.templateId === templateId;
  return draft.id === runId || (Boolean(machineId) && isSameCheck);
}

/**
 * Reads what the run form starts from. The form itself restores the draft of `run.id` over it.
 * Resolves to null if the run is locked or its template is gone.
 *
 * @param {import('@sync/Workspace').Workspace} workspace
 * @param {{runId: string, templateId?: string, projectId?: string, machineId?: string}} request
 * @returns {Promise<{run: object, machine: object | null, lastHours: number, isResumed: boolean} | null>}
 */
export async function readRunForm(workspace, request) {
  const {reader, userId} = workspace;
  const drafts = await listRunDrafts(workspace);
  const draft = drafts.find(candidate => isRequestedDraft(candidate, request));
  const fields = draft ?? {...request, id: request.runId};
  const storedRun = await reader.getRecord('checklistRun', fields.id);
  const template = await reader.getRecord(
    'checklistTemplate',
    fields.templateId,
  );
  const run = storedRun ?? (template ? createRun(template, fields) : draft);
  if (!run || (storedRun && !canEditRun(storedRun, userId))) {
    return null;
  }
  const machine = await reader.getRecord('machine', run.machineId);
  const lastHours = machine ? await readHoursMeter(reader, machine) : 0;
  return {run, machine, lastHours, isResumed: Boolean(draft)};
}

/**
 * Saves the signed run and the deviations that its failed answers ask for, atomically and once.
 *
 * @param {object} values Cast by `runFormSchema`.
 * @param {{signatureKey: string, i18n: import('i18next').i18n}} options
 */
export const submitRun =
  (values, {signatureKey, i18n}) =>
  (_dispatch, _getState, {services, workspace}) => {
    const {reader, userId, writer} = workspace;
    const now = services.clock.now();
    const run = toSubmittedRun(values, {userId, signatureKey, now});
    const deviations = values.answers
      .filter(answer => isFailed(answer) && answer.hasDeviation)
      .map(answer =>
        createDeviation({
          user: {id: userId},
          now,
          assigneeId: answer.assigneeId,
          ...toDeviationFields(run, answer, i18n),
        }),
      );
    return writer.saveChanges(async () => {
      const storedRun = await reader.getRecord('checklistRun', run.id);
      if (storedRun && !canEditRun(storedRun, userId)) {
        return [];
      }
      return [
        {entity: 'checklistRun', record: run},
        ...deviations.map(record => ({entity: 'deviation', record})),
      ];
    });
  };
