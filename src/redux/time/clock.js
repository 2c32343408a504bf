import {AppError} from '@domain/AppError';
import {
  endBreak,
  planClockOut,
  startBreak,
  startEntry,
} from '@domain/time/clock';
import {createId} from '@utils/ids';
import {readPosition} from '../position';
import {buildEntryChanges} from './entries';
import {findRunningEntry, listAdjacentEntries} from './entryReads';

/** A form draft of the running entry holds times that the clock has since changed. Its note stays. */
async function removeTimesFromDraft({drafts}, entry) {
  const key = `timeEntry/${entry.id}`;
  const draft = await drafts.readValue(key);
  if (draft) {
    await drafts.writeValue(key, {note: draft.note});
  }
}

/** Saves the changes that `buildChanges` returns for the running entry, if there is one. */
function changeRunningEntry(workspace, buildChanges) {
  return workspace.writer.saveChanges(async () => {
    const entry = await findRunningEntry(workspace);
    return entry ? buildChanges(entry) : [];
  });
}

/** Adds the phone's position to an entry when a fix arrives. */
export const attachPosition =
  entryId =>
  async (dispatch, _getState, {workspace}) => {
    const position = await dispatch(readPosition());
    if (!position) {
      return;
    }
    await workspace.writer.saveChanges(async () => {
      const entry = await workspace.reader.getRecord('timeEntry', entryId);
      const record = {...entry, startLat: position.lat, startLng: position.lng};
      const isEditable = ['running', 'draft'].includes(entry?.status);
      return isEditable ? [{entity: 'timeEntry', record}] : [];
    });
  };

/** Returns the change that starts the clock. Call it inside `saveChanges`. */
export async function buildClockInChanges(workspace, {projectId, jobId}) {
  const running = await findRunningEntry(workspace);
  if (running) {
    throw new AppError('already_running', `entry ${running.id} is running`);
  }
  const entry = startEntry(
    {id: createId(), userId: workspace.userId, projectId, jobId},
    workspace.services.clock.now(),
  );
  return buildEntryChanges(workspace, [entry]);
}

/**
 * Returns the plan of `planClockOut` for the running `entry`, and the changes that apply it.
 * Call it inside `saveChanges`.
 *
 * @param {{projectId: string, jobId?: string}} [next] Work that the last change starts the clock on.
 */
export async function buildClockOutChanges(workspace, entry, next) {
  const {userId} = workspace;
  const now = workspace.services.clock.now();
  const adjacent = await listAdjacentEntries(workspace, userId, entry.date);
  // Switching project resumes work, so it ends a break of any length.
  const plan = planClockOut(next ? endBreak(entry, now) : entry, now, adjacent);
  await removeTimesFromDraft(workspace, entry);
  if (plan.outcome === 'needsEndTime') {
    return {plan, changes: []};
  }
  if (plan.outcome === 'removed') {
    const record = next
      ? {...plan.entry, projectId: next.projectId, jobId: next.jobId}
      : entry;
    return {plan, changes: [{entity: 'timeEntry', record, isDelete: !next}]};
  }
  const started = next
    ? [startEntry({id: createId(), userId, ...next}, now)]
    : [];
  const changes = await buildEntryChanges(workspace, [plan.entry, ...started]);
  return {plan, changes};
}

/** Starts the clock at once. The position is added when a fix arrives, and may never be. */
export const clockIn =
  work =>
  async (dispatch, _getState, {workspace}) => {
    let changes;
    await workspace.writer.saveChanges(async () => {
      changes = await buildClockInChanges(workspace, work);
      return changes;
    });
    const [{record: entry}] = changes;
    dispatch(attachPosition(entry.id)).catch(() => {});
    return entry;
  };

/**
 * Stops the clock, and starts it on `next` in the same write if `next` is given.
 * Resolves to the plan of `planClockOut`, or null if no entry was running. `next` starts then too.
 *
 * @param {{projectId: string, jobId?: string}} [next]
 */
export const clockOut =
  next =>
  async (dispatch, _getState, {workspace}) => {
    let result = {plan: null, changes: []};
    await changeRunningEntry(workspace, async entry => {
      result = await buildClockOutChanges(workspace, entry, next);
      return result.changes;
    });
    const {plan, changes} = result;
    if (next && !plan) {
      await dispatch(clockIn(next));
    } else if (next && plan.outcome === 'stopped') {
      dispatch(attachPosition(changes.at(-1).record.id)).catch(() => {});
    }
    return plan;
  };

export const setOnBreak =
  isOnBreak =>
  (_dispatch, _getState, {workspace, services}) =>
    changeRunningEntry(workspace, async entry => {
      const now = services.clock.now();
      const record = isOnBreak ? startBreak(entry, now) : endBreak(entry, now);
      await removeTimesFromDraft(workspace, entry);
      return [{entity: 'timeEntry', record}];
    });
