import {canSubmitTrip} from './trips';

test.each([
  ['admin', true],
  ['supervisor', false],
])("for role %s, submitting a colleague's draft is %s", (role, expected) => {
  const trip = {userId: 'user-2', status: 'draft'};

  expect(canSubmitTrip(trip, {id: 'user-1', role})).toBe(expected);
});
