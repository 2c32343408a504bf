import {toIsoString} from '@domain/calendar';
import {
  addPeople,
  canResumeRollCall,
  startRollCall,
  toRollCallPerson,
} from '@domain/sites/rollCall';
import {createId} from '@utils/ids';
import {deleteDraft, readDraft, writeDraft} from '../drafts';
import {saveRecord} from '../records';
import {listOpenStays} from './siteReads';

function getDraftKey(siteId) {
  return `rollCall/${siteId}`;
}

/** Stores a roll call in progress, so that it survives a restart of the app. */
export const storeRollCall = rollCall =>
  writeDraft(getDraftKey(rollCall.siteId), rollCall);

export const discardRollCall = siteId => deleteDraft(getDraftKey(siteId));

/** Resolves to `{rollCall, isResumed}`: the site's roll call in progress, or a new one. */
export const openRollCall =
  siteId =>
  async (dispatch, _getState, {workspace, services}) => {
    const {reader, userId} = workspace;
    const now = services.clock.now();
    const draft = await dispatch(readDraft(getDraftKey(siteId)));
    const isResumed = Boolean(draft) && canResumeRollCall(draft, now);
    const rollCall = addPeople(
      isResumed ? draft : startRollCall({id: createId(), siteId, userId}, now),
      (await listOpenStays(reader, siteId)).map(toRollCallPerson),
    );
    return {rollCall, isResumed};
  };

export const finishRollCall =
  (rollCall, note) =>
  async (dispatch, _getState, {services}) => {
    const finishedAt = toIsoString(services.clock.now());
    await dispatch(saveRecord('rollCall', {...rollCall, note, finishedAt}));
    await dispatch(discardRollCall(rollCall.siteId));
  };
