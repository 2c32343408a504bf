import {listDates} from './calendar';
import {getOsloOffsetHours} from './osloOffset';

const offsetFormat = new Intl.DateTimeFormat('en', {
  timeZone: 'Europe/Oslo',
  timeZoneName: 'shortOffset',
});

function readOffsetFromDatabase(timestamp) {
  return Number(offsetFormat.format(timestamp).split('GMT')[1]);
}

test.each([
  ['2027-03-28T00:59:59.999Z', 1],
  ['2027-03-28T01:00:00.000Z', 2],
  ['2027-10-31T00:59:59.999Z', 2],
  ['2027-10-31T01:00:00.000Z', 1],
])('the offset at %s is %i hours', (instant, expectedHours) => {
  expect(getOsloOffsetHours(Date.parse(instant))).toBe(expectedHours);
});

// This fails if Norway changes its rule and Node has the new time zone database.
test('the offset equals that of the time zone database around 01:00 UTC on every day from 1996 to 2060', () => {
  const timestamps = listDates('1996-01-01', '2060-12-31')
    .map(date => Date.parse(`${date}T01:00:00Z`))
    .flatMap(timestamp => [timestamp - 1, timestamp]);

  const mismatches = timestamps.filter(
    timestamp =>
      getOsloOffsetHours(timestamp) !== readOffsetFromDatabase(timestamp),
  );

  expect(mismatches).toEqual([]);
});
