// A run stays in the draft store until it is signed, so filling it in writes nothing to the outbox.
import {canEditRun} from '@domain/checklists/run';

const DRAFT_KEY_PREFIX = 'checklistRun/';

/** The query tag of the drafts, which are not records. */
export const RUN_DRAFT_TAG = 'checklistRunDraft';

export function getRunDraftKey(runId) {
  return DRAFT_KEY_PREFIX + runId;
}

/** Deletes the draft of a submitted run, which remains if the app is killed between the two writes. */
async function readUnsignedDraft({drafts, reader, userId}, key) {
  const draft = await drafts.readValue(key);
  const storedRun = await reader.getRecord('checklistRun', draft?.id);
  if (storedRun && !canEditRun(storedRun, userId)) {
    await drafts.deleteValue(key);
    return null;
  }
  return draft;
}

/**
 * Lists the user's unfinished runs: this phone's drafts, then draft records pushed by other clients.
 *
 * @param {import('@sync/Workspace').Workspace} workspace
 */
export async function listRunDrafts(workspace) {
  const keys = await workspace.drafts.listKeys();
  const draftValues = await Promise.all(
    keys
      .filter(key => key.startsWith(DRAFT_KEY_PREFIX))
      .map(key => readUnsignedDraft(workspace, key)),
  );
  const draftRecords = await workspace.reader.listRecords({
    entity: 'checklistRun',
    userId: workspace.userId,
    status: 'draft',
  });
  return [
    ...draftValues.filter(Boolean),
    ...draftRecords.filter(run => !keys.includes(getRunDraftKey(run.id))),
  ];
}

export const refreshRunDrafts =
  () =>
  (_dispatch, _getState, {workspace}) => {
    // A form also unmounts on sign-out, when there is no workspace.
    workspace?.events.emit('changed', [RUN_DRAFT_TAG]);
  };

export const discardRunDraft =
  runId =>
  async (_dispatch, _getState, {workspace}) => {
    const record = await workspace.reader.getRecord('checklistRun', runId);
    if (record?.status === 'draft') {
      await workspace.writer.saveChanges(() => [
        {entity: 'checklistRun', record, isDelete: true},
      ]);
    }
    await workspace.drafts.deleteValue(getRunDraftKey(runId));
  };
