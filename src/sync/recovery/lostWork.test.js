import {createTestPhone, TEST_USER} from '@dev/testing/createTestPhone';
import {createErrorResponse, refuseItems} from '@dev/testing/responses';
import {createEntry} from '@dev/testing/timeEntries';
import {deleteRecord, saveRecord} from '@redux/records';
import {listNotices} from '@storage/notices';
import {pullChanges} from '../pull';

const ENTRY = createEntry('2026-05-04', '07:00-15:00', {
  userId: TEST_USER.id,
  status: 'draft',
});
const PROJECT = {id: 'project-1', number: '100', name: 'Culvert'};
const DEVIATION = {
  id: 'deviation-1',
  userId: 'user-2',
  assigneeId: TEST_USER.id,
  occurredAt: '2026-05-04T05:00:00Z',
  status: 'open',
};
const FIRST_VERSION_AFTER_RESTORE = 1000;

let phone, backup;

function createBackup() {
  backup = {rows: new Map(phone.server.rows), version: phone.server.version};
}

function restoreBackup() {
  const {server} = phone;
  server.rows = backup.rows;
  server.version = FIRST_VERSION_AFTER_RESTORE;
  const lostVersions = [{after: backup.version, before: server.version}];
  phone.fetch = async request => {
    const since = new URL(request.url).searchParams.get('since');
    if (since === '') {
      return Response.json({...server.pullChanges(0), lostVersions});
    }
    return since && since < FIRST_VERSION_AFTER_RESTORE
      ? createErrorResponse(410, 'cursor_invalidated')
      : server.handleRequest(request);
  };
}

async function syncChange(thunk) {
  await phone.dispatch(thunk);
  await phone.syncRecords();
}

async function receiveRecord(entity, record) {
  phone.server.storeRecord(entity, record);
  await phone.syncRecords();
}

async function listItemsAfterRestore() {
  restoreBackup();
  await pullChanges(phone.workspace);
  return phone.listOutboxItems();
}

beforeEach(async () => {
  phone = await createTestPhone();
  createBackup();
});

test("another user's record is not sent back", async () => {
  await receiveRecord('deviation', DEVIATION);

  expect(await listItemsAfterRestore()).toEqual([]);
});

test('a record of which only the approval is lost is not sent back', async () => {
  await syncChange(saveRecord('timeEntry', {...ENTRY, status: 'submitted'}));
  createBackup();
  await receiveRecord('timeEntry', {...ENTRY, status: 'approved'});

  expect(await listItemsAfterRestore()).toEqual([]);
});

test('a delete that the backup has is not sent back', async () => {
  await syncChange(saveRecord('project', PROJECT));
  await syncChange(deleteRecord('project', PROJECT));
  createBackup();

  expect(await listItemsAfterRestore()).toEqual([]);
});

test('lost work is queued ahead of unsent work', async () => {
  await syncChange(saveRecord('project', PROJECT));
  await phone.dispatch(saveRecord('project', {...PROJECT, name: 'Bridge'}));

  expect(await listItemsAfterRestore()).toMatchObject([
    {payload: {name: 'Culvert'}},
    {payload: {name: 'Bridge'}},
  ]);
});

test('an interrupted recovery queues each record once', async () => {
  await syncChange(saveRecord('project', PROJECT));
  jest
    .spyOn(phone.workspace.writer, 'writeRows')
    .mockRejectedValueOnce(new Error('disk is full'));
  await expect(listItemsAfterRestore()).rejects.toThrow();
  await phone.restartApp();

  await pullChanges(phone.workspace);

  expect(phone.listOutboxItems()).toMatchObject([{payload: PROJECT}]);
});

test("an edit of another user's lost record waits for its author", async () => {
  await syncChange(
    saveRecord('deviation', {...DEVIATION, status: 'inProgress'}),
  );

  expect(await listItemsAfterRestore()).toMatchObject([
    {lastError: {code: 'awaiting_author'}},
  ]);
});

test('a change made on another phone yields to a write after the restore, with a notice', async () => {
  await receiveRecord('timeEntry', {...ENTRY, note: 'Lost'});
  restoreBackup();

  await receiveRecord('timeEntry', {...ENTRY, note: 'Newer'});

  expect(await listNotices(phone.workspace.database)).toMatchObject([
    {
      kind: 'superseded',
      ownRecord: {note: 'Lost'},
      otherRecord: {note: 'Newer'},
    },
  ]);
});

test('a refused record is sent again once another of its entity is back', async () => {
  await syncChange(saveRecord('timeEntry', {...ENTRY, id: 'later-entry'}));
  await syncChange(saveRecord('timeEntry', ENTRY));
  await listItemsAfterRestore();
  const overlapsBackup = ({payload}) =>
    payload.id === 'later-entry' &&
    !phone.server.getRecord('timeEntry', ENTRY.id);

  await phone.syncThrough(refuseItems(phone.server, overlapsBackup));

  expect(phone.server.listRecords('timeEntry')).toHaveLength(2);
});

test('a delete that left no tombstone is repeated when another phone sends the record back', async () => {
  await receiveRecord('timeEntry', ENTRY);
  await phone.dispatch(deleteRecord('timeEntry', ENTRY));
  await listItemsAfterRestore();
  jest.spyOn(phone.server, 'deleteRecord').mockImplementationOnce(() => {});
  await phone.syncThrough(refuseItems(phone.server, ({op}) => op !== 'delete'));

  await receiveRecord('timeEntry', ENTRY);

  expect(phone.server.listRecords('timeEntry')).toEqual([]);
});

test("an unsent delete of another user's lost record waits for its author", async () => {
  await receiveRecord('project', PROJECT);
  await phone.dispatch(deleteRecord('project', PROJECT));

  expect(await listItemsAfterRestore()).toMatchObject([
    {op: 'delete', lastError: {code: 'awaiting_author'}},
  ]);
});
