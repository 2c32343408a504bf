import {isWorkingDay} from './workingDays';

test.each([
  ['a Friday', '2027-01-08', true],
  ['a Saturday', '2027-01-09', false],
  ['Maundy Thursday', '2027-03-25', false],
  ['Ascension Day', '2026-05-14', false],
  ['Constitution Day', '2028-05-17', false],
])('isWorkingDay for %s, %s, is %s', (_name, date, isExpected) => {
  expect(isWorkingDay(date)).toBe(isExpected);
});
