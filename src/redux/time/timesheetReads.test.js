import {TEST_USER} from '@dev/testing/createTestPhone';
import {
  createDailyEntries,
  createEntry,
  createTimePhone,
  MONDAY,
  receiveRecords,
} from '@dev/testing/timeEntries';
import {addDays, getIsoWeek, getMonth} from '@domain/calendar';
import {sumBy} from '@utils/collections';
import {getArchivedHistory, readTimesheet} from './timesheetReads';

const WEEK = getIsoWeek(MONDAY);
const WITH_BREAK = {breakMin: 30};

async function readPeriod(period, entries, otherRecords) {
  const phone = await createTimePhone();
  await receiveRecords(phone, {timeEntry: entries, ...otherRecords});
  return readTimesheet(phone.workspace, {userId: TEST_USER.id, ...period});
}

/** Four hours of statutory overtime on the Monday of each of `weekCount` weeks, ending with `lastDate`. */
function createLongMondays(lastDate, weekCount) {
  return Array.from({length: weekCount}, (_, index) =>
    createEntry(addDays(lastDate, -7 * index), '07:00-20:30', WITH_BREAK),
  );
}

test.each([
  ['one day of 12 hours', [createEntry(MONDAY, '07:00-19:00')], 270, 180],
  [
    'five days of 7.5 hours, then 6 hours on Saturday',
    [
      ...createDailyEntries(MONDAY, 5, '07:00-14:30'),
      createEntry('2026-05-09', '07:00-13:00'),
    ],
    0,
    210,
  ],
])(
  'overtime and statutory overtime of %s',
  async (_name, stored, ...expected) => {
    const {entries, days} = await readPeriod(WEEK, stored);

    expect([
      sumBy(entries, entry => entry.overtimeMin),
      sumBy(days, day => day.statutoryMin),
    ]).toEqual(expected);
  },
);

test.each([
  ['2027-02-01', 20],
  ['2027-03-01', 0],
])(
  '23:50–00:10 from 28 February gives the month of %s %i minutes',
  async (date, expected) => {
    const {days} = await readPeriod(getMonth(date), [
      createEntry('2027-02-28', '23:50-00:10'),
    ]);

    expect(sumBy(days, day => day.workedMin)).toBe(expected);
  },
);

test("a month counts the previous month's days towards its first 40 hours", async () => {
  const {days} = await readPeriod(
    getMonth(MONDAY),
    createDailyEntries('2026-04-27', 5, '07:00-16:00'),
  );

  expect(days).toMatchObject([{date: '2026-05-01', weeklyExcessMin: 300}]);
});

test('an ordinary week has no flags', async () => {
  const {flags} = await readPeriod(
    WEEK,
    createDailyEntries(MONDAY, 5, '07:00-15:00', WITH_BREAK),
  );

  expect(flags).toEqual([]);
});

describe('a rest of 9 hours from Sunday to Monday', () => {
  const entries = [
    createEntry('2026-05-03', '18:00-22:00'),
    createEntry(MONDAY, '07:00-12:00'),
  ];

  test("is flagged in Monday's week", async () => {
    expect((await readPeriod(WEEK, entries)).flags).toMatchObject([
      {kind: 'dailyRest', date: MONDAY},
    ]);
  });

  test("is not flagged in Sunday's week", async () => {
    expect((await readPeriod(getIsoWeek('2026-05-03'), entries)).flags).toEqual(
      [],
    );
  });

  test('is not flagged under a union agreement', async () => {
    const company = [
      {id: TEST_USER.companyId, workingTimeLimits: 'unionAgreement'},
    ];

    expect((await readPeriod(WEEK, entries, {company})).flags).toEqual([]);
  });
});

test('a week with overtime is flagged for the total of 52 weeks', async () => {
  const {flags} = await readPeriod(WEEK, createLongMondays(MONDAY, 60));

  expect(flags).toMatchObject([
    {kind: 'overtimeExceeded', dayCount: 364, actualMin: 52 * 240},
  ]);
});

test('a week without overtime is not flagged for earlier overtime', async () => {
  const {flags} = await readPeriod(WEEK, [
    ...createLongMondays('2026-04-27', 60),
    createEntry(MONDAY, '07:00-12:00'),
  ]);

  expect(flags).toEqual([]);
});

test.each([
  ['2026-04-27', null],
  ['2026-03-02', {firstDate: '2025-03-03', lastDate: '2025-04-06'}],
  ['2024-11-04', {firstDate: '2023-11-06', lastDate: '2024-11-11'}],
])('the week of %s needs the archived period %j', (date, expected) => {
  expect(getArchivedHistory(getIsoWeek(date), MONDAY)).toEqual(
    expected && {entity: 'timeEntry', ...expected},
  );
});
