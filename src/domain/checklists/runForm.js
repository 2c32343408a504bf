import * as yup from 'yup';
import {toIsoString} from '../calendar';
import {meterHours} from '../machines/hoursMeter';
import {list, reference, text} from '../validation';

const ANSWER_SCHEMA = yup.object({
  value: yup.string().required('errors.answer_required'),
  comment: text.when('value', {
    is: 'notOk',
    then: schema => schema.required('errors.answer_comment_required'),
  }),
  assigneeId: reference,
});

export const RUN_FORM_SCHEMA = yup.object({
  projectId: reference,
  hoursMeter: meterHours,
  answers: list.of(ANSWER_SCHEMA),
});

/**
 * The values have the shape of a run. Each answer also says whether to report it as a deviation.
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
 * @param {object} values Cast by `RUN_FORM_SCHEMA`.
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
