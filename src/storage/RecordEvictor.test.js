import {TEST_USER} from '@dev/testing/createTestPhone';
import {
  createEntry,
  createTimePhone,
  MONDAY,
  receiveRecords,
} from '@dev/testing/timeEntries';
import {countDaysBetween, HOUR_MS, toInstant} from '@domain/calendar';
import {isArchivedDate} from '@domain/retention';
import {fetchArchivedRecords} from '@sync/archive';

const DATE = '2025-06-02';
const EXPIRY_DATE = '2026-07-03';
const ENTRY = createEntry(DATE, '07:00-15:00', {
  userId: 'jan',
  status: 'approved',
});
const TRIP = {
  id: 'trip-1',
  userId: 'jan',
  date: DATE,
  startTime: '06:00',
  status: 'approved',
};
const CHECK_IN = {
  id: 'check-in-1',
  userId: 'jan',
  inAt: ENTRY.start,
  outAt: ENTRY.end,
};
const OWN = {userId: TEST_USER.id};

let phone;

function syncOn(date) {
  phone.device.setState({
    clockOffsetMs: countDaysBetween(MONDAY, date) * 24 * HOUR_MS,
  });
  return phone.syncRecords();
}

beforeEach(async () => {
  phone = await createTimePhone('supervisor');
  phone.fetch = request => {
    const {pathname, searchParams} = new URL(request.url);
    const [, resource, entity] = pathname.split('/');
    const isInPeriod = ({date}) =>
      date >= searchParams.get('from') && date <= searchParams.get('to');
    return resource === 'records'
      ? Response.json({
          records: phone.server.listRecords(entity).filter(isInPeriod),
        })
      : phone.server.handleRequest(request);
  };
});

test.each([
  ["a colleague's approved entry", 0, 'timeEntry', ENTRY],
  ["a colleague's approved trip", 0, 'trip', TRIP],
  ["a colleague's check-in", 0, 'checkIn', CHECK_IN],
  ["a guest's check-in", 0, 'checkIn', {...CHECK_IN, userId: undefined}],
  ['a submitted entry', 1, 'timeEntry', {...ENTRY, status: 'submitted'}],
  ['a draft trip', 1, 'trip', {...TRIP, status: 'draft'}],
  ['an open check-in', 1, 'checkIn', {...CHECK_IN, outAt: undefined}],
  ["the user's entry", 1, 'timeEntry', {...ENTRY, ...OWN}],
  ["the user's trip", 1, 'trip', {...TRIP, ...OWN}],
  ["the user's check-in", 1, 'checkIn', {...CHECK_IN, ...OWN}],
])(
  'after 13 months, %s leaves %i rows',
  async (_name, expectedCount, entity, record) => {
    await receiveRecords(phone, {[entity]: [record]});

    await syncOn(EXPIRY_DATE);

    expect(await phone.listRecords(entity)).toHaveLength(expectedCount);
  },
);

test('an entry from midnight stays for as long as screens do not fetch its date', async () => {
  const lastLocalDate = '2026-06-30';
  await receiveRecords(phone, {
    timeEntry: [{...ENTRY, start: toInstant(DATE)}],
  });

  await syncOn(lastLocalDate);

  expect(isArchivedDate(DATE, lastLocalDate)).toBe(false);
  expect(isArchivedDate(DATE, '2026-07-01')).toBe(true);
  expect(await phone.listRecords('timeEntry')).toHaveLength(1);
});

test('an entry with an outbox item keeps its server copy', async () => {
  await receiveRecords(phone, {timeEntry: [ENTRY]});
  await phone.workspace.writer.saveChanges(() => [
    {entity: 'timeEntry', record: {...ENTRY, note: 'Corrected'}},
  ]);

  await syncOn(EXPIRY_DATE);

  expect(await phone.listRecords('timeEntry')).toMatchObject([
    {note: 'Corrected', syncState: 'failed'},
  ]);
  expect(
    await phone.workspace.reader.getServerRecord('timeEntry', ENTRY.id),
  ).toMatchObject(ENTRY);
});

test('more entries than one batch are evicted', async () => {
  const entries = Array.from({length: 1001}, (_, index) => ({
    ...ENTRY,
    id: `entry-${index}`,
  }));
  await receiveRecords(phone, {timeEntry: entries});

  await syncOn(EXPIRY_DATE);

  expect(await phone.listRecords('timeEntry')).toEqual([]);
});

test('a fetched period stays until the app starts again', async () => {
  await receiveRecords(phone, {timeEntry: [ENTRY]});
  await fetchArchivedRecords(phone.workspace, {
    entity: 'timeEntry',
    firstDate: DATE,
    lastDate: DATE,
  });

  await syncOn(EXPIRY_DATE);
  expect(await phone.listRecords('timeEntry')).toHaveLength(1);

  await phone.restartApp();
  await syncOn(EXPIRY_DATE);
  expect(await phone.listRecords('timeEntry')).toEqual([]);
});

test('an entry that was evicted while the clock was ahead returns when it is corrected', async () => {
  await receiveRecords(phone, {timeEntry: [ENTRY]});
  await syncOn('2027-05-04');
  expect(await phone.listRecords('timeEntry')).toEqual([]);

  await syncOn(MONDAY);

  expect(await phone.listRecords('timeEntry')).toMatchObject([ENTRY]);
});
