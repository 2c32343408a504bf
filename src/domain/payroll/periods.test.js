import {getDefaultPeriod, movePeriod, setPeriodDate} from './periods';

function parsePeriod(text) {
  const [from, to] = text.split('/');
  return {from, to};
}

describe.each([
  ['2027-01-01/2027-01-31', '2027-02-01/2027-02-28'],
  ['2027-02-01/2027-02-28', '2027-03-01/2027-03-31'],
  ['2027-01-21/2027-02-20', '2027-02-21/2027-03-20'],
  ['2026-12-21/2027-01-03', '2027-01-04/2027-01-17'],
])('periods %s and %s', (earlier, later) => {
  test('are adjacent when moving forward', () => {
    expect(movePeriod(parsePeriod(earlier), 1)).toEqual(parsePeriod(later));
  });

  test('are adjacent when moving back', () => {
    expect(movePeriod(parsePeriod(later), -1)).toEqual(parsePeriod(earlier));
  });
});

test.each([
  ['from', '2026-03-10', '2026-03-10/2026-03-31'],
  ['from', '2026-04-10', '2026-04-10/2026-04-30'],
  ['to', '2026-04-10', '2026-03-01/2026-04-10'],
  ['to', '2026-02-10', '2026-02-01/2026-02-10'],
])('setting %s of March to %s gives %s', (field, date, expected) => {
  const march = parsePeriod('2026-03-01/2026-03-31');

  expect(setPeriodDate(march, field, date)).toEqual(parsePeriod(expected));
});

test.each([
  [[], '2026-12-01/2026-12-31'],
  [['2026-09-21/2026-10-20', '2026-10-21/2026-11-20'], '2026-11-21/2026-12-20'],
  [['2026-12-01/2026-12-31'], '2026-12-01/2026-12-31'],
])('the default period on 8 January after %j is %s', (exported, expected) => {
  expect(getDefaultPeriod(exported.map(parsePeriod), '2027-01-08')).toEqual(
    parsePeriod(expected),
  );
});
