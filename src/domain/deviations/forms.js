import * as yup from 'yup';
import {getOsloDate, getOsloTime, toInstant, toTimestamp} from '../calendar';
import {parseTimeOfDay} from '../input';
import {reference, requiredText, text, timeOfDay} from '../validation';
import {hasInjury, hasPosition, isIncident} from './deviation';

/** @typedef {import('./deviation').Deviation} Deviation */

// The fields that both the reporter's and the supervisor's form have.
const SHARED_FIELDS = {
  injuryDetails: text,
  projectId: reference,
  assigneeId: reference,
};

function toSharedValues(deviation) {
  return {
    id: deviation.id,
    version: deviation.version,
    type: deviation.type,
    injury: deviation.injury ?? '',
    injuryDetails: deviation.injuryDetails ?? '',
    projectId: deviation.projectId ?? '',
    assigneeId: deviation.assigneeId ?? '',
  };
}

function applySharedValues(deviation, values) {
  const {id, version, type, projectId, assigneeId} = values;
  return {
    ...deviation,
    id,
    version,
    type,
    projectId,
    assigneeId,
    injury: (isIncident(values) && values.injury) || undefined,
    injuryDetails: hasInjury(values) ? values.injuryDetails : undefined,
  };
}

/** @param {() => number} getNow */
export function createReportSchema(getNow) {
  const isInPast = (time, {parent: {date}}) =>
    !date ||
    !parseTimeOfDay(time) ||
    toTimestamp(toInstant(date, time)) <= getNow() ||
    // In the hour that repeats in October, `toInstant` returns the second occurrence.
    (date === getOsloDate(getNow()) && time <= getOsloTime(getNow()));
  return yup.object({
    ...SHARED_FIELDS,
    title: text.required('errors.deviation_title_required'),
    description: text,
    immediateAction: text,
    locationText: text,
    machineId: reference,
    date: requiredText,
    time: timeOfDay
      .required()
      .test('past', 'errors.deviation_in_future', isInPast),
  });
}

/** @param {Deviation} deviation */
export function toReportValues(deviation) {
  const {lat, lng} = deviation;
  return {
    ...toSharedValues(deviation),
    title: deviation.title,
    description: deviation.description,
    immediateAction: deviation.immediateAction,
    locationText: deviation.locationText,
    photoKeys: deviation.photoKeys,
    machineId: deviation.machineId ?? '',
    date: getOsloDate(deviation.occurredAt),
    time: getOsloTime(deviation.occurredAt),
    position: hasPosition(deviation) ? {lat, lng} : null,
  };
}

/** @returns {Deviation} */
export function applyReportValues(deviation, values) {
  return {
    ...applySharedValues(deviation, values),
    title: values.title,
    description: values.description,
    immediateAction: values.immediateAction,
    locationText: values.locationText,
    photoKeys: values.photoKeys,
    machineId: values.machineId,
    occurredAt: toInstant(values.date, values.time),
    lat: values.position?.lat,
    lng: values.position?.lng,
  };
}

const requiredCorrectiveAction = text.required(
  'errors.corrective_action_required',
);

export const closingSchema = yup.object({
  correctiveAction: requiredCorrectiveAction,
});

/** @param {{isClosed: boolean}} options Whether the deviation is closed once the form is saved. */
export function createFollowUpSchema({isClosed}) {
  return yup.object({
    ...SHARED_FIELDS,
    correctiveAction: isClosed ? requiredCorrectiveAction : text,
  });
}

/** @param {Deviation} deviation */
export function toFollowUpValues(deviation) {
  return {
    ...toSharedValues(deviation),
    dueOn: deviation.dueOn ?? '',
    correctiveAction: deviation.correctiveAction ?? '',
  };
}

/** @returns {Deviation} */
export function applyFollowUpValues(deviation, values) {
  return {
    ...applySharedValues(deviation, values),
    dueOn: values.dueOn || undefined,
    correctiveAction: values.correctiveAction || undefined,
  };
}

export const commentSchema = yup.object({
  text: text.test(
    'content',
    'errors.empty_comment',
    (value, {parent}) => Boolean(value) || parent.photoKeys.length > 0,
  ),
});

/** Returns `paragraph` with `sentence` at its end, adding full stops where they are missing. */
export function appendSentence(paragraph, sentence) {
  return [paragraph.trim(), sentence]
    .filter(Boolean)
    .map(part => (/[.!?]$/.test(part) ? part : `${part}.`))
    .join(' ');
}
