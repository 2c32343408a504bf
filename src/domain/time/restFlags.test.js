import {
  createDailyEntries,
  createEntry,
  MONDAY,
} from '@dev/testing/timeEntries';
import {LIMITS} from './limits';
import {
  listBreakFlags,
  listDailyRestFlags,
  listDailyWorkFlags,
  listWeeklyRestFlags,
} from './restFlags';
import {listWorkPeriods} from './workPeriods';

const TUESDAY = '2026-05-05';
const SATURDAY = '2026-05-09';
const SUNDAY = '2026-05-10';
const NEXT_MONDAY = '2026-05-11';

/** Takes the times of Monday's and of Tuesday's entries. */
function createPeriods(mondayTimes, tuesdayTimes = []) {
  return listWorkPeriods([
    ...mondayTimes.map(times => createEntry(MONDAY, times)),
    ...tuesdayTimes.map(times => createEntry(TUESDAY, times)),
  ]);
}

function listDates(flags) {
  return flags.map(flag => flag.date);
}

describe('work in 24 hours', () => {
  test.each([
    ['statutory', ['07:00-20:00'], [], []],
    ['statutory', ['07:00-20:01'], [], [MONDAY]],
    ['statutory', ['07:00-12:00', '13:00-21:01'], [], [MONDAY]],
    ['statutory', ['07:00-19:00'], ['06:00-12:00'], []],
    ['statutory', ['07:00-19:00'], ['05:59-12:00'], [TUESDAY]],
    ['unionAgreement', ['07:00-23:00'], [], []],
    ['unionAgreement', ['07:00-23:01'], [], [MONDAY]],
  ])('%s: %j then %j flags %j', (name, monday, tuesday, expected) => {
    const flags = listDailyWorkFlags(
      createPeriods(monday, tuesday),
      LIMITS[name],
    );

    expect(listDates(flags)).toEqual(expected);
  });

  test('a break does not count', () => {
    const periods = listWorkPeriods([
      createEntry(MONDAY, '07:00-20:30', {breakMin: 30}),
    ]);

    expect(listDailyWorkFlags(periods, LIMITS.statutory)).toEqual([]);
  });
});

describe('daily rest', () => {
  test.each([
    ['statutory', ['07:00-20:00'], ['07:00-15:00'], []],
    ['statutory', ['07:00-20:01'], ['07:00-15:00'], [659]],
    ['statutory', ['16:00-22:00'], ['06:00-12:00'], [480]],
    ['statutory', ['07:00-11:00', '15:00-19:00'], ['07:00-15:00'], []],
    ['statutory', ['07:00-15:00', '22:00-02:00'], ['07:00-15:00'], [420, 300]],
    ['statutory', ['22:00-23:00'], ['05:00-11:00'], []],
    ['statutory', ['22:00-23:00'], ['05:00-11:01'], [360]],
    ['statutory', ['07:00-22:00'], [], []],
    ['unionAgreement', ['07:00-23:00'], ['07:00-15:00'], []],
    ['unionAgreement', ['07:00-23:01'], ['07:00-15:00'], [479]],
  ])(
    '%s: %j then %j flags rests of %j minutes',
    (name, monday, tuesday, expected) => {
      const flags = listDailyRestFlags(
        createPeriods(monday, tuesday),
        LIMITS[name],
      );

      expect(flags.map(flag => flag.actualMin)).toEqual(expected);
    },
  );

  test('an absence counts as rest', () => {
    const periods = listWorkPeriods([
      createEntry(MONDAY, '12:00-23:00'),
      createEntry(TUESDAY, '07:00-14:30', {kind: 'timeOff'}),
    ]);

    expect(listDailyRestFlags(periods, LIMITS.statutory)).toEqual([]);
  });
});

describe('weekly rest', () => {
  test.each([
    ['statutory', '20:00', []],
    ['statutory', '20:01', [NEXT_MONDAY]],
    ['unionAgreement', '03:00', []],
    ['unionAgreement', '03:01', [NEXT_MONDAY]],
  ])(
    '%s: six days, the last until %s, then Monday flags %j',
    (name, end, expected) => {
      const periods = listWorkPeriods([
        ...createDailyEntries(MONDAY, 5, '07:00-14:30'),
        createEntry(SATURDAY, `16:00-${end}`),
        createEntry(NEXT_MONDAY, '07:00-14:30'),
      ]);

      expect(listDates(listWeeklyRestFlags(periods, LIMITS[name]))).toEqual(
        expected,
      );
    },
  );

  test('the seventh day in a row is flagged', () => {
    const periods = listWorkPeriods(
      createDailyEntries(MONDAY, 7, '07:00-10:00'),
    );

    expect(listDates(listWeeklyRestFlags(periods, LIMITS.statutory))).toEqual([
      SUNDAY,
    ]);
  });
});

describe('breaks', () => {
  test.each([
    ['07:00-12:30', 0, []],
    ['07:00-12:31', 0, ['noBreak']],
    ['07:00-15:09', 10, []],
    ['07:00-15:29', 29, ['shortBreak']],
    ['07:00-15:30', 30, []],
  ])('%s with a break of %i minutes flags %j', (times, breakMin, expected) => {
    const periods = listWorkPeriods([createEntry(MONDAY, times, {breakMin})]);

    expect(
      listBreakFlags(periods, LIMITS.statutory).map(flag => flag.kind),
    ).toEqual(expected);
  });

  test('clocking out for lunch is a break', () => {
    expect(
      listBreakFlags(
        createPeriods(['07:00-11:00', '11:30-16:00']),
        LIMITS.statutory,
      ),
    ).toEqual([]);
  });

  test('switching project after midnight is not a break', () => {
    const periods = createPeriods(['22:00-02:00'], ['02:00-05:00']);

    expect(listDates(listBreakFlags(periods, LIMITS.statutory))).toEqual([
      MONDAY,
    ]);
  });
});
