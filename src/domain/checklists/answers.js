/** @typedef {import('@api/types').Schemas['ChecklistAnswer']} Answer */

export const ANSWER_VALUES = ['ok', 'notOk', 'na'];

/** @type {Record<string, import('@constants/theme').Tone>} */
export const ANSWER_TONES = {ok: 'success', notOk: 'danger', na: 'neutral'};

/** @param {Answer} answer */
export function isFailed(answer) {
  return answer.value === 'notOk';
}

/** @param {Answer} answer */
export function isCriticalFailure(answer) {
  return Boolean(answer.isCritical) && isFailed(answer);
}

/** @param {Answer[]} answers */
export function countAnsweredItems(answers) {
  return answers.filter(answer => answer.value).length;
}

/** @param {Answer[]} answers */
export function countAnswersWithValue(answers, value) {
  return answers.filter(answer => answer.value === value).length;
}
