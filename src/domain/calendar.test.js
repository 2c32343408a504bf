import fc from 'fast-check';
import {
  addDays,
  getElapsedMinutes,
  getInstantRange,
  getIsoWeek,
  getMonth,
  getOsloDate,
  getOsloTime,
  getWeekIndex,
  toInstant,
} from './calendar';

test.each([
  ['2027-01-08', '07:00', '2027-01-08T06:00:00.000Z'],
  ['2026-07-01', '07:00', '2026-07-01T05:00:00.000Z'],
  ['2026-03-29', '01:30', '2026-03-29T00:30:00.000Z'],
  ['2026-03-29', '02:30', '2026-03-29T01:30:00.000Z'],
  ['2026-10-25', '01:30', '2026-10-24T23:30:00.000Z'],
  ['2026-10-25', '02:30', '2026-10-25T01:30:00.000Z'],
])('toInstant converts %s %s in Oslo to %s', (date, time, expectedInstant) => {
  expect(toInstant(date, time)).toBe(expectedInstant);
});

test('a date and time outside the hour of a clock change survive a round trip', () => {
  const property = fc.property(
    fc.nat(1500),
    fc.constantFrom('00:00', '01:59', '03:00', '23:59'),
    (dayCount, time) => {
      const date = addDays('2025-01-01', dayCount);
      const instant = toInstant(date, time);

      expect([getOsloDate(instant), getOsloTime(instant)]).toEqual([
        date,
        time,
      ]);
    },
  );
  fc.assert(property, {seed: 1});
});

test.each([
  ['2026-03-29', 23],
  ['2026-10-25', 25],
])('%s lasts %i hours', (date, expectedHourCount) => {
  const {from, before} = getInstantRange(date);

  expect(getElapsedMinutes(from, before)).toBe(expectedHourCount * 60);
});

test('1 January 2027 is in week 53 of 2026', () => {
  expect(getIsoWeek('2027-01-01')).toEqual({
    year: 2026,
    number: 53,
    firstDate: '2026-12-28',
    lastDate: '2027-01-03',
  });
});

test('the week index changes between Sunday and Monday only', () => {
  const dates = ['2026-12-27', '2026-12-28', '2027-01-03', '2027-01-04'];

  const indexes = dates.map(getWeekIndex);

  expect(indexes.map(index => index - indexes[0])).toEqual([0, 1, 1, 2]);
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonth('2028-02-10')).toEqual({
    firstDate: '2028-02-01',
    lastDate: '2028-02-29',
  });
});
