import {toIsoString} from '@domain/calendar';
import {changeStatus, isIncident} from '@domain/deviations/deviation';
import {saveChanges, saveRecord} from '../records';

/** Saves `deviation` with `status`. Closing needs its `correctiveAction`. */
export const saveDeviationStatus =
  (deviation, status) =>
  (dispatch, _getState, {services}) =>
    dispatch(
      saveRecord(
        'deviation',
        changeStatus(deviation, status, services.clock.now()),
      ),
    );

/**
 * Marks a deviation as in progress. If the deviation is synced, the change holds nothing that
 * the user typed, so a refusal is discarded with a notice, like a refused review.
 */
export const startWork = deviation =>
  saveChanges([
    {
      entity: 'deviation',
      record: {...deviation, status: 'inProgress'},
      isReview: deviation.syncState === 'synced',
    },
  ]);

export const saveComment =
  (deviation, {id, text, photoKeys, isConfidential}) =>
  (dispatch, _getState, {services, workspace}) =>
    dispatch(
      saveRecord('deviationEvent', {
        id,
        deviationId: deviation.id,
        userId: workspace.userId,
        kind: 'comment',
        text,
        photoKeys,
        isConfidential: Boolean(isConfidential) || isIncident(deviation),
        createdAt: toIsoString(services.clock.now()),
      }),
    );
