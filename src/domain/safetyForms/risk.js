import {isBlank} from '../text';

/** The ratings of both probability and consequence. */
export const RATINGS = [1, 2, 3, 4, 5];

const MIN_MEDIUM_SCORE = 8;
const MIN_HIGH_SCORE = 15;

/** @type {Record<string, import('@constants/theme').Tone>} */
export const RISK_TONES = {low: 'success', medium: 'warning', high: 'danger'};

/** Returns 0 for a step that is not rated. */
export function getRiskScore({probability = 0, consequence = 0}) {
  return probability * consequence;
}

/** @returns {'low' | 'medium' | 'high'} */
export function getRiskLevel(score) {
  if (score >= MIN_HIGH_SCORE) {
    return 'high';
  }
  return score >= MIN_MEDIUM_SCORE ? 'medium' : 'low';
}

export function getHighestRiskScore(steps) {
  return Math.max(0, ...steps.map(getRiskScore));
}

export function isMeasureMissing(step) {
  return getRiskScore(step) >= MIN_HIGH_SCORE && isBlank(step.measures);
}

/** Returns the code of the error that keeps `step` out of a final SJA, or null. */
export function findStepErrorCode(step) {
  if (isMeasureMissing(step)) {
    return 'measure_required';
  }
  const isIncomplete =
    isBlank(step.task) || isBlank(step.hazard) || getRiskScore(step) === 0;
  return isIncomplete ? 'step_incomplete' : null;
}

/** Each line of a step's `measures` is one measure. */
export function listMeasures(step) {
  return step.measures.split('\n').filter(line => !isBlank(line));
}
