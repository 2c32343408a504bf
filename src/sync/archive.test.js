import {
  createEntry,
  createTimePhone,
  receiveRecords,
} from '@dev/testing/timeEntries';
import {saveRecord} from '@redux/records';
import {fetchArchivedRecords} from './archive';

const ENTRY = createEntry('2024-03-04', '07:00-15:00', {version: 1});
const PERIOD = {
  entity: 'timeEntry',
  userId: 'user-2',
  firstDate: '2024-01-01',
  lastDate: '2025-01-05',
};

let phone;

beforeEach(async () => {
  phone = await createTimePhone('admin');
});

/** Answers every request with `ENTRY`, and returns the query strings. */
async function fetchPeriod() {
  const queries = [];
  phone.fetch = async request => {
    queries.push(new URL(request.url).search);
    return Response.json({records: [ENTRY]});
  };
  await fetchArchivedRecords(phone.workspace, PERIOD);
  return queries;
}

test('fetched records are stored as synced', async () => {
  await fetchPeriod();

  expect(await phone.listRecords('timeEntry')).toEqual([
    {...ENTRY, syncState: 'synced'},
  ]);
});

test('a period is requested 366 days at a time', async () => {
  expect(await fetchPeriod()).toEqual([
    '?from=2024-01-01&to=2024-12-31&userId=user-2',
    '?from=2025-01-01&to=2025-01-05&userId=user-2',
  ]);
});

test('a later pulled version is kept', async () => {
  await receiveRecords(phone, {timeEntry: [{...ENTRY, note: 'Corrected'}]});

  await fetchPeriod();

  expect(await phone.listRecords('timeEntry')).toMatchObject([
    {note: 'Corrected'},
  ]);
});

test('an unsynced edit stays displayed', async () => {
  await phone.dispatch(saveRecord('timeEntry', {...ENTRY, note: 'Edited'}));

  await fetchPeriod();

  expect(await phone.listRecords('timeEntry')).toMatchObject([
    {note: 'Edited', syncState: 'pending'},
  ]);
});
