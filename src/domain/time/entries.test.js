import {createEntry, MONDAY} from '@dev/testing/timeEntries';
import {addMinutes} from '../calendar';
import {findEntryError, getDurationMinutes, getEntryDate} from './entries';

const ENTRY = createEntry(MONDAY, '07:00-13:00');

test.each([
  [MONDAY, '23:00-07:00', 480],
  ['2026-10-24', '22:00-06:00', 540],
  ['2026-03-28', '22:00-06:00', 420],
  ['2027-02-28', '23:50-00:10', 20],
])('%s %s lasts %i minutes', (date, times, expected) => {
  expect(getDurationMinutes(createEntry(date, times))).toBe(expected);
});

test('an entry belongs to the date on which it starts in Oslo', () => {
  expect(getEntryDate({start: '2026-05-03T22:30:00Z'})).toBe('2026-05-04');
});

test.each([
  ['end_before_start', {end: ENTRY.start}],
  ['entry_too_long', {end: addMinutes(ENTRY.start, 24 * 60 + 1)}],
  ['break_too_long', {breakMin: 360}],
])('an invalid entry has the error %s', (code, fields) => {
  expect(findEntryError({...ENTRY, ...fields}, [])).toMatchObject({code});
});

test('an entry may last exactly 24 hours', () => {
  const end = addMinutes(ENTRY.start, 24 * 60);

  expect(findEntryError({...ENTRY, end}, [])).toBeNull();
});

test('an overlap error names the other entry', () => {
  const error = findEntryError(createEntry(MONDAY, '12:59-14:00'), [ENTRY]);

  expect(error.values).toEqual({range: '07:00–13:00', date: MONDAY});
});

test('a running entry occupies only its start minute', () => {
  const running = {...ENTRY, end: undefined, status: 'running'};

  expect(
    findEntryError(createEntry(MONDAY, '07:01-08:00'), [running]),
  ).toBeNull();
});

test('an overlap with a running entry names its start', () => {
  const running = {...ENTRY, end: undefined, status: 'running'};

  expect(
    findEntryError(createEntry(MONDAY, '06:00-08:00'), [running]),
  ).toMatchObject({code: 'overlaps_running', values: {time: '07:00'}});
});
