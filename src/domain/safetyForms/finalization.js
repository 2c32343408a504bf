import {hasSigned, isAwaitingSignature} from './attendance';
import {findStepErrorCode, isMeasureMissing} from './risk';

/** @typedef {{code: string, stepIndex?: number}} FinalizationError The app shows `errors.<code>`. */

/** @returns {FinalizationError | null} */
export function findContentError({kind, steps}) {
  const unmitigatedIndex = steps.findIndex(isMeasureMissing);
  if (unmitigatedIndex >= 0) {
    return {code: 'measure_required', stepIndex: unmitigatedIndex};
  }
  if (kind !== 'sja') {
    return null;
  }
  if (steps.length === 0) {
    return {code: 'steps_required'};
  }
  const stepIndex = steps.findIndex(findStepErrorCode);
  return stepIndex >= 0 ? {code: 'step_incomplete', stepIndex} : null;
}

function findAttendanceError(participants) {
  if (participants.some(isAwaitingSignature)) {
    return {code: 'signatures_missing'};
  }
  return participants.some(hasSigned) ? null : {code: 'everyone_absent'};
}

/**
 * @param {import('./form').SafetyForm} form
 * @param {import('./attendance').Participant[]} participants
 * @returns {FinalizationError | null}
 */
export function findFinalizationError(form, participants) {
  return findContentError(form) ?? findAttendanceError(participants);
}
