import * as yup from 'yup';
import {createId} from '@utils/ids';
import {isBlank} from '../text';
import {list, reference, requiredText, text} from '../validation';
import {listParticipantIds} from './attendance';
import {createDefaultAgenda} from './suggestions';

const isEmptyStep = step =>
  [step.task, step.hazard, step.measures].every(isBlank) && !step.probability;

const isEmptyFinding = finding =>
  [finding.description, finding.measures].every(isBlank) &&
  finding.photoKeys.length === 0;

const isEmptyAgendaItem = item => [item.topic, item.minutes].every(isBlank);

/** An empty list element is dropped when the form is saved, so nothing in it is required. */
function requireTextUnless(isEmptyElement) {
  return text.test(
    'required',
    'errors.required',
    (value, {parent}) => !isBlank(value) || isEmptyElement(parent),
  );
}

/** The rules for saving a draft. Finalizing has more. */
export const safetyFormSchema = yup.object({
  title: text,
  projectId: reference.required('errors.project_required'),
  date: yup.string().required(),
  locationText: text,
  participantIds: list,
  externalParticipants: list,
  steps: list.of(yup.object({task: text, hazard: text, measures: text})),
  findings: list.of(
    yup.object({
      description: requireTextUnless(isEmptyFinding),
      measures: text,
    }),
  ),
  agenda: list.of(
    yup.object({topic: requireTextUnless(isEmptyAgendaItem), minutes: text}),
  ),
  notes: text,
});

export const externalParticipantSchema = yup.object({
  name: requiredText,
  employer: requiredText,
});

export function createStep() {
  return {task: '', hazard: '', measures: ''};
}

export function createFinding() {
  return {id: createId(), description: '', measures: '', photoKeys: []};
}

export function createAgendaItem() {
  return {topic: '', minutes: ''};
}

/** Returns the fields that a signature covers, in a fixed order and without empty list elements. */
function getContent(form) {
  return {
    projectId: form.projectId,
    date: form.date,
    title: form.title,
    locationText: form.locationText,
    steps: form.steps
      .filter(step => !isEmptyStep(step))
      .map(({task, hazard, probability, consequence, measures}) => ({
        task,
        hazard,
        probability,
        consequence,
        measures,
      })),
    findings: form.findings
      .filter(finding => !isEmptyFinding(finding))
      .map(({id, description, measures, photoKeys}) => ({
        id,
        description,
        measures,
        photoKeys,
      })),
    agenda: form.agenda
      .filter(item => !isEmptyAgendaItem(item))
      .map(({topic, minutes}) => ({topic, minutes})),
    notes: form.notes,
  };
}

/** Returns the editor's values for a new form in which `user` takes part. */
export function createFormValues({kind, user, date, projectId, language}) {
  return {
    id: createId(),
    kind,
    projectId,
    date,
    title: '',
    locationText: '',
    steps: [],
    findings: [],
    agenda: createDefaultAgenda(kind, language),
    notes: '',
    participantIds: [user.id],
    externalParticipants: [],
  };
}

/** Adds the steps of `sourceForm` to `values`. The project, date, location and people are not copied. */
export function copyAnalysis(values, sourceForm) {
  return {
    ...values,
    title: values.title || sourceForm.title,
    steps: [...values.steps, ...sourceForm.steps],
  };
}

/** @param {import('./form').SafetyForm} form */
export function toFormValues(form) {
  const {id, version = 0, kind, participantIds, externalParticipants} = form;
  return {
    id,
    version,
    kind,
    participantIds,
    externalParticipants,
    ...getContent(form),
  };
}

/**
 * Returns the draft that `values` make of `storedForm`, which is null for a new form.
 * Changed content gets a new `contentRevisionId`, which outdates the signatures.
 */
export function applyFormValues(storedForm, values) {
  const content = getContent(values);
  const isContentUnchanged =
    storedForm &&
    JSON.stringify(getContent(storedForm)) === JSON.stringify(content);
  return {
    ...storedForm,
    ...values,
    ...content,
    contentRevisionId: isContentUnchanged
      ? storedForm.contentRevisionId
      : createId(),
    absentIds: listParticipantIds(values).filter(id =>
      storedForm?.absentIds.includes(id),
    ),
    status: 'draft',
  };
}
