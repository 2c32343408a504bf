import {TEST_USER} from '@dev/testing/createTestPhone';
import {
  createDailyEntries,
  createEntry,
  MONDAY,
} from '@dev/testing/timeEntries';
import {toInstant, toTimestamp} from '../calendar';
import {startEntry} from './clock';
import {createForecast} from './forecast';
import {LIMITS} from './limits';

const TUESDAY = '2026-05-05';

function forecastAt(date, time, entries) {
  return createForecast(entries, {
    user: TEST_USER,
    limits: LIMITS.statutory,
    now: toTimestamp(toInstant(date, time)),
  });
}

function forecastClockIn(date, time, entries) {
  return forecastAt(date, time, [
    ...entries,
    startEntry({}, toInstant(date, time)),
  ]);
}

test('clocking in after an ordinary day has no warning', () => {
  const entries = [createEntry(MONDAY, '07:00-15:30')];

  expect(forecastClockIn(TUESDAY, '07:00', entries).flags).toEqual([]);
});

test('clocking in after lunch has no warning', () => {
  const entries = [createEntry(MONDAY, '07:00-11:00')];

  expect(forecastClockIn(MONDAY, '11:30', entries)).toEqual({
    flags: [],
    plannedEnd: toInstant(MONDAY, '15:00'),
  });
});

test('clocking in after a short night warns of the rest', () => {
  const entries = [createEntry(MONDAY, '17:00-22:00')];

  expect(forecastClockIn(TUESDAY, '07:00', entries).flags).toMatchObject([
    {kind: 'dailyRest', actualMin: 540},
  ]);
});

test('clocking in on a seventh day warns of the weekly rest', () => {
  const entries = createDailyEntries(MONDAY, 6, '07:00-11:00');

  expect(forecastClockIn('2026-05-10', '07:00', entries).flags).toMatchObject([
    {kind: 'weeklyRest'},
  ]);
});

test('clocking in warns when the day would pass an overtime limit', () => {
  const entries = createDailyEntries(MONDAY, 5, '07:00-16:00');

  expect(forecastClockIn('2026-05-09', '07:00', entries).flags).toMatchObject([
    {kind: 'overtimeExceeded', dayCount: 7, actualMin: 750},
  ]);
});

test('a running clock warns in the hour before 13 hours of work', () => {
  const running = startEntry({}, toInstant(MONDAY, '07:00'));

  expect(forecastAt(MONDAY, '19:15', [running]).flags).toMatchObject([
    {kind: 'dailyWork'},
  ]);
});

test.each([
  ['07:00-22:00', MONDAY, '22:30', toInstant(TUESDAY, '09:00')],
  ['07:00-22:00', TUESDAY, '09:00', undefined],
  ['07:00-15:00', MONDAY, '15:30', undefined],
])('after %s, the rest on %s at %s ends %s', (times, date, time, expected) => {
  expect(forecastAt(date, time, [createEntry(MONDAY, times)]).restEnd).toBe(
    expected,
  );
});
