import {
  createUserFormSchema,
  getChangedUserFields,
  NEW_USER,
  toUserFormValues,
} from './userForm';

const schema = createUserFormSchema('2026-06-15');
const formValues = toUserFormValues(
  {
    ...NEW_USER,
    name: 'Kari',
    email: 'kari@example.com',
    birthDate: '1990-01-31',
  },
  String,
);

function getRequestFields(changes) {
  return getChangedUserFields(
    schema.validateSync({...formValues, ...changes}),
    schema.cast(formValues),
  );
}

test('values that are only typed differently are not sent', () => {
  expect(
    getRequestFields({
      email: ' KARI@example.com ',
      contractHoursPerDay: '7,5',
      birthDate: '310190',
    }),
  ).toEqual({});
});

test('only a changed field is sent', () => {
  expect(getRequestFields({contractHoursPerDay: '6'})).toEqual({
    contractHoursPerDay: 6,
  });
});

test('a new user is sent without a contract start', () => {
  expect(getChangedUserFields(schema.cast(formValues))).not.toHaveProperty(
    'contractStartsOn',
  );
});

test('a cleared birth date is sent as null', () => {
  expect(getRequestFields({birthDate: ''})).toEqual({birthDate: null});
});

test('an address may have Norwegian letters', () => {
  expect(getRequestFields({email: 'kari@bråten.no'})).toEqual({
    email: 'kari@bråten.no',
  });
});

test('hours per week are refused as hours per day', () => {
  expect(() => getRequestFields({contractHoursPerDay: '37,5'})).toThrow(
    'errors.invalid_hours_per_day',
  );
});
