import {buildFormValues, TEST_STEP} from '@dev/testing/safetyForms';
import {
  applyFormValues,
  copyAnalysis,
  createAgendaItem,
  createFinding,
  createStep,
  safetyFormSchema,
  toFormValues,
} from './formValues';

const STORED_FORM = applyFormValues(null, buildFormValues());

function editForm(changes, storedForm = STORED_FORM) {
  return applyFormValues(
    storedForm,
    safetyFormSchema.validateSync({...toFormValues(storedForm), ...changes}),
  );
}

test.each([
  ['projectId', 'project-2'],
  ['date', '2026-05-05'],
  ['title', 'Trench'],
  ['locationText', 'North gate'],
  ['steps', [{...TEST_STEP, consequence: 4}]],
  ['findings', [{...createFinding(), description: 'Loose rail'}]],
  ['agenda', [{topic: 'Access', minutes: ''}]],
  ['notes', 'Gas pipe at 2 m'],
])('an edit of %s makes a new content revision', (field, value) => {
  expect(editForm({[field]: value}).contentRevisionId).not.toBe(
    STORED_FORM.contentRevisionId,
  );
});

test.each([
  ['another employee', {participantIds: ['user-1', 'user-2']}],
  [
    'an external participant',
    {externalParticipants: [{id: 'per', name: 'Per', employer: 'Holm'}]},
  ],
  [
    'surrounding whitespace',
    {notes: ' \n', steps: [{...TEST_STEP, task: 'Dig trench '}]},
  ],
  [
    'empty list elements',
    {
      steps: [TEST_STEP, createStep()],
      findings: [createFinding()],
      agenda: [createAgendaItem()],
    },
  ],
])('adding %s keeps the content revision', (_name, changes) => {
  expect(editForm(changes).contentRevisionId).toBe(
    STORED_FORM.contentRevisionId,
  );
});

test('a removed participant is no longer absent', () => {
  const storedForm = {
    ...STORED_FORM,
    participantIds: ['user-1', 'user-2'],
    absentIds: ['user-1', 'user-2'],
  };

  expect(editForm({participantIds: ['user-2']}, storedForm).absentIds).toEqual([
    'user-2',
  ]);
});

test('a finding with a photo needs a description', () => {
  const findings = [{...createFinding(), photoKeys: ['photo.jpg']}];

  expect(() => editForm({findings})).toThrow('errors.required');
});

test('minutes need a topic', () => {
  expect(() => editForm({agenda: [{topic: ' ', minutes: 'Agreed'}]})).toThrow(
    'errors.required',
  );
});

test('a copy takes only the title and steps of the earlier SJA', () => {
  const values = buildFormValues({steps: [], date: '2026-06-01'});
  const sourceForm = {
    ...STORED_FORM,
    title: 'Trench',
    participantIds: ['user-2'],
    status: 'final',
  };

  expect(copyAnalysis(values, sourceForm)).toEqual({
    ...values,
    title: 'Trench',
    steps: [TEST_STEP],
  });
});
