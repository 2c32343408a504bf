import {TEST_PASSWORD} from '../../support/accounts';
import {ApiSession} from '../../support/ApiSession';
import {buildServer} from '../../support/goServer';
import {PHOTO_BYTES} from '../../testing/serveMedia';
import {getEmail} from '../firm';
import {TestServer} from '../TestServer';
import {EXPORTED_PERIOD, runRestoreScenario} from './scenario';

let server, session, phones, ids, refreshError;

beforeAll(async () => {
  buildServer();
  server = await TestServer.create();
  ({phones, ids, refreshError} = await runRestoreScenario(server));
  session = await ApiSession.logIn(
    server.apiUrl,
    getEmail('ingrid'),
    TEST_PASSWORD,
  );
});

afterAll(() => server.dispose());

async function pullRecord(entity, id) {
  return (await session.pullRecords(entity)).find(record => record.id === id);
}

test('a session that was refreshed after the backup must sign in again', () => {
  expect(refreshError).toMatchObject({code: 'session_expired'});
});

test("an approved entry on another phone's new project returns as submitted", async () => {
  expect(await pullRecord('timeEntry', ids.approvedEntry)).toMatchObject({
    projectId: ids.newProject,
    status: 'submitted',
  });
});

test('an exported entry that is approved again is not paid twice', async () => {
  const query = new URLSearchParams({...EXPORTED_PERIOD, scope: 'unexported'});

  const response = await session.sendRequest(`/payroll/summary?${query}`);

  expect(await response.json()).toMatchObject({
    rowCount: 0,
    changedPeriods: [],
  });
});

test('an edit returns', async () => {
  expect(await pullRecord('timeEntry', ids.editedEntry)).toMatchObject({
    note: 'Edited',
  });
});

test('a deleted record is deleted again', async () => {
  expect(await pullRecord('timeEntry', ids.deletedEntry)).toBeUndefined();
});

test('a write after the restore is not overwritten', async () => {
  expect(await pullRecord('timeEntry', ids.correctedEntry)).toMatchObject({
    note: 'Newer',
  });
});

test('the edit that a later write supersedes is shown to its author', async () => {
  expect(await phones.worker.listNotices()).toMatchObject([
    {kind: 'superseded', ownRecord: {note: 'Older'}},
  ]);
});

test("a deviation returns with its reporter and the supervisor's handling", async () => {
  expect(await pullRecord('deviation', ids.deviation)).toMatchObject({
    userId: phones.worker.userId,
    status: 'closed',
    correctiveAction: 'Fastened',
  });
});

test('a photo returns', async () => {
  const {photoKeys} = await pullRecord('deviation', ids.deviation);

  const response = await session.sendRequest(`/media/${photoKeys[0]}`);

  expect(new Uint8Array(await response.arrayBuffer())).toEqual(PHOTO_BYTES);
});

test('a final form returns with the signature that another phone collected', async () => {
  const signatures = await session.pullRecords('safetyFormSignature');

  expect(await pullRecord('safetyForm', ids.finalForm)).toMatchObject({
    status: 'final',
    finalSignatureIds: signatures.map(signature => signature.id),
  });
});

test('a new account returns with its id', async () => {
  expect(await pullRecord('user', ids.newUser)).toMatchObject({name: 'nora'});
});

test('no phone is left with unsent work', () => {
  expect(
    Object.values(phones).flatMap(phone => phone.listLatestItems()),
  ).toEqual([]);
});
