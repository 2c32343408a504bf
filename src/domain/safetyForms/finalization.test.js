import {TEST_STEP} from '@dev/testing/safetyForms';
import {findFinalizationError} from './finalization';

const SIGNED = {state: 'signed'};

test.each([
  [{measures: ''}, 'measure_required'],
  [{measures: ' \n\u00a0'}, 'measure_required'],
  [{measures: '', probability: 3}, 'measure_required'],
  [{measures: '', task: '', hazard: ''}, 'measure_required'],
  [{hazard: ' '}, 'step_incomplete'],
  [{probability: undefined}, 'step_incomplete'],
])('a second step with %j is reported as %s', (changes, code) => {
  const form = {kind: 'sja', steps: [TEST_STEP, {...TEST_STEP, ...changes}]};

  expect(findFinalizationError(form, [{state: 'waiting'}])).toEqual({
    code,
    stepIndex: 1,
  });
});

test('a medium risk needs no measure', () => {
  const step = {...TEST_STEP, consequence: 3, measures: ''};

  expect(
    findFinalizationError({kind: 'sja', steps: [step]}, [SIGNED]),
  ).toBeNull();
});

test('an SJA needs a step', () => {
  expect(findFinalizationError({kind: 'sja', steps: []}, [SIGNED])).toEqual({
    code: 'steps_required',
  });
});

test.each([
  [['signed', 'absent'], undefined],
  [['signed', 'waiting'], 'signatures_missing'],
  [['signed', 'outdated'], 'signatures_missing'],
  [['absent'], 'everyone_absent'],
])('participants who are %j give the error %s', (states, expectedCode) => {
  const error = findFinalizationError(
    {kind: 'hseMeeting', steps: []},
    states.map(state => ({state})),
  );

  expect(error?.code).toBe(expectedCode);
});
