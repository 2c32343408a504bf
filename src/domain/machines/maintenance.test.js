import {maintenanceFormSchema} from './maintenance';

const VALUES = {
  kind: 'service',
  date: '2026-05-04',
  description: 'Oil change',
  hoursAt: '4218',
  cost: '12 450,50',
  nextServiceHours: '4718',
  nextServiceOn: '2027-05-04',
};

test.each([
  [{nextServiceHours: '500'}, 'errors.next_service_too_early'],
  [{nextServiceOn: '2026-05-04'}, 'errors.next_service_too_early'],
  [{cost: '12.450'}, 'errors.thousands_separator'],
  [{description: ' '}, 'errors.required'],
])('%j is refused with %s', (changes, expectedMessage) => {
  expect(() =>
    maintenanceFormSchema.validateSync({...VALUES, ...changes}),
  ).toThrow(expectedMessage);
});

test('a repair drops whatever was typed for the next service', () => {
  const values = {...VALUES, kind: 'repair', nextServiceHours: 'soon'};

  expect(maintenanceFormSchema.validateSync(values)).toEqual({
    kind: 'repair',
    date: '2026-05-04',
    description: 'Oil change',
    hoursAt: 4218,
    cost: 12_450.5,
  });
});
