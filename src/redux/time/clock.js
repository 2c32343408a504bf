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

/** Saves the changes that `buildChanges` returns for the running entry, if there is one. */
function changeRunningEntry(workspace, buildChanges) {
  return workspace.writer.saveChanges(async () => {
    const entry = await findRunningEntry(workspace);
    return entry ? buildChanges(entry, workspace.services.clock.now()) : [];
  });
}

const attachPosition =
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

/** Starts the clock at once. The position is added when a fix arrives, and may never be. */
export const clockIn =
  ({projectId, jobId}) =>
  async (dispatch, _getState, {workspace, services}) => {
    const entry = startEntry(
      {id: createId(), userId: workspace.userId, projectId, jobId},
      services.clock.now(),
    );
    await workspace.writer.saveChanges(async () => {
      const running = await findRunningEntry(workspace);
      if (running) {
        throw new AppError('already_running', `entry ${running.id} is running`);
      }
      return buildEntryChanges(workspace, [entry]);
    });
    dispatch(attachPosition(entry.id)).catch(() => {});
    return entry;
  };

/**
 * Stops the clock, and starts it on `next` in the same write if `next` is given.
 * Resolves to the plan of `planClockOut`, or null if no entry was running.
 *
 * @param {{projectId: string, jobId?: string}} [next]
 */
export const clockOut =
  next =>
  async (dispatch, _getState, {workspace}) => {
    const {userId} = workspace;
    const nextId = createId();
    let plan = null;
    await changeRunningEntry(workspace, async (entry, now) => {
      const adjacent = await listAdjacentEntries(workspace, userId, entry.date);
      plan = planClockOut(entry, now, adjacent);
      if (plan.outcome === 'needsEndTime') {
        return [];
      }
      if (plan.outcome === 'removed') {
        const record = {...entry, ...next};
        return [{entity: 'timeEntry', record, isDelete: !next}];
      }
      const started = next
        ? [startEntry({id: nextId, userId, ...next}, now)]
        : [];
      return buildEntryChanges(workspace, [plan.entry, ...started]);
    });
    if (next && plan?.outcome === 'stopped') {
      dispatch(attachPosition(nextId)).catch(() => {});
    }
    return plan;
  };

export const setOnBreak =
  isOnBreak =>
  (_dispatch, _getState, {workspace}) =>
    changeRunningEntry(workspace, (entry, now) => [
      {
        entity: 'timeEntry',
        record: isOnBreak ? startBreak(entry, now) : endBreak(entry, now),
      },
    ]);
