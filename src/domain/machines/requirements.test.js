import {assessInspection, assessTraining} from './requirements';

const TODAY = '2026-05-04';

test.each([
  ['valid', [{}]],
  ['valid', [{expiresOn: '2030-01-01'}, {expiresOn: '2025-01-01'}]],
  ['expiring', [{expiresOn: TODAY}]],
  ['expired', [{expiresOn: '2026-05-03'}]],
  ['missing', [{operatorClasses: ['M4']}]],
  ['missing', [{issuedOn: '2026-05-05'}]],
])('training in class M2 is %s with %j', (expected, changes) => {
  const certificates = changes.map(fields => ({
    issuedOn: '2020-01-01',
    operatorClasses: ['M2', 'M6'],
    ...fields,
  }));

  expect(
    assessTraining({operatorClass: 'M2'}, certificates, TODAY).status,
  ).toBe(expected);
});

test('another kind of certificate is not an expert inspection', () => {
  const certificates = [{issuedOn: '2020-01-01', isInspection: false}];

  expect(
    assessInspection({requiresInspection: true}, certificates, TODAY),
  ).toEqual({status: 'missing'});
});

test('training is not assessed without an operator class', () => {
  expect(assessTraining({}, [], TODAY)).toBeNull();
});

test('an expert inspection that is not required is not assessed', () => {
  expect(assessInspection({}, [], TODAY)).toBeNull();
});
