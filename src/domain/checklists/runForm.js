import * as yup from 'yup';
import {toIsoString} from '../calendar';
import {meterHours} from '../machines/hoursMeter';
import {list, reference, text} from '../validation';

const answerSchema = yup.object({
  value: yup.string().required('errors.answer_required'),
  comment: text.when('value', {
    is: 'notOk',
    then: schema => schema.required('errors.answer_comment_required'),
  }),
  assigneeId: reference,
});

export const runFormSchema = yup.object({
  projectId: reference,
  hoursMeter: meterHours,
  answers: list.of(answerSchema),
});

/**
 * The values have the shape of a run. Each answer also holds whether to report it as a deviation.
 *
 * @param {import('./run').Run} run
 * @param {{hoursMeter: string, startedOn: string}} fields
 */
export function toRunFormValues(run, fields) {
  return {
    ...run,
    ...fields,
    projectId: run.projectId ?? '',
    answers: run.answers.map(answer => ({
      value: '',
      comment: '',
      photoKeys: [],
      hasDeviation: false,
      assigneeId: '',
      ...answer,
    })),
  };
}

/**
 * @param {object} values Cast by `runFormSchema`.
 * @returns {import('./run').Run}
 */
export function toSubmittedRun(values, {userId, signatureKey, now}) {
  const {startedOn, answers, ...run} = values;
  return {
    ...run,
    userId,
    answers: answers.map(({hasDeviation, assigneeId, ...answer}) => answer),
    signatureKey,
    status: 'submitted',
    submittedAt: toIsoString(now),
  };
}
