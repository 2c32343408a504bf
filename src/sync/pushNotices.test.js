import {createTestPhone} from '@dev/testing/createTestPhone';
import {saveRecord} from '@redux/records';
import {listNotices} from '@storage/notices';

const MACHINE = {id: 'machine-1', name: 'Excavator'};

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
  phone.server.storeRecord('machine', MACHINE);
  await phone.syncRecords();
});

/** Syncs with a server that accepts every write, and stores `name` in place of the pushed one. */
async function listNoticesAfterStoring(name) {
  const storeRecord = phone.server.storeRecord.bind(phone.server);
  phone.server.storeRecord = (entity, record) =>
    storeRecord(entity, {...record, name});
  await phone.syncRecords();
  return listNotices(phone.workspace.database);
}

test('a changed field that the server ignores gives a notice with both versions', async () => {
  await phone.dispatch(saveRecord('machine', {...MACHINE, name: 'Loader'}));

  expect(await listNoticesAfterStoring('Excavator')).toMatchObject([
    {
      kind: 'partlyApplied',
      ownRecord: {name: 'Loader'},
      otherRecord: {name: 'Excavator'},
    },
  ]);
});

test('a field that the user did not change gives no notice', async () => {
  await phone.dispatch(
    saveRecord('machine', {...MACHINE, responsibleUserId: 'user-1'}),
  );

  expect(await listNoticesAfterStoring('Loader')).toEqual([]);
});

test('text that the server trims gives no notice', async () => {
  await phone.dispatch(saveRecord('machine', {...MACHINE, name: ' Loader '}));

  expect(await listNoticesAfterStoring('Loader')).toEqual([]);
});
