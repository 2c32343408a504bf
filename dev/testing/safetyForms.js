import {createFormValues} from '@domain/safetyForms/formValues';
import {TEST_USER} from './createTestPhone';

export const TEST_STEP = {
  task: 'Dig trench',
  hazard: 'Wall collapses',
  probability: 4,
  consequence: 5,
  measures: 'Trench box',
};

/** Returns the editor's values for a complete SJA in which `TEST_USER` takes part. */
export function buildFormValues(changes) {
  return {
    ...createFormValues({
      kind: 'sja',
      user: TEST_USER,
      date: '2026-05-04',
      projectId: 'project-1',
      language: 'en',
    }),
    steps: [TEST_STEP],
    ...changes,
  };
}
