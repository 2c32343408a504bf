import {createTestPhone} from '@dev/testing/createTestPhone';
import {deleteRecord, saveRecord} from '@redux/records';
import {Workspace} from '@sync/Workspace';

const PROJECT = {
  id: 'project-1',
  number: '100',
  name: 'Culvert',
  status: 'active',
};

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

test('a saved record is displayed as pending after a restart', async () => {
  await phone.dispatch(saveRecord('project', PROJECT));

  await phone.restartApp();

  expect(await phone.listRecords('project')).toEqual([
    {...PROJECT, syncState: 'pending'},
  ]);
});

test('a deleted record is hidden before it syncs', async () => {
  await phone.dispatch(saveRecord('project', PROJECT));

  await phone.dispatch(deleteRecord('project', PROJECT));

  expect(await phone.listRecords('project')).toEqual([]);
});

test('a crash between the outbox write and the SQLite write loses nothing', async () => {
  const {outbox, writer} = phone.workspace;
  await outbox.appendItems([
    writer.createItem({entity: 'project', record: PROJECT}),
  ]);

  await phone.restartApp();

  expect(await phone.listRecords('project')).toMatchObject([PROJECT]);
});

test('the outbox keeps its order across a restart', async () => {
  const names = Array.from({length: 12}, (_, index) => `Name ${index}`);
  for (const name of names) {
    await phone.dispatch(saveRecord('project', {...PROJECT, name}));
  }

  await phone.restartApp();

  expect(phone.listOutboxItems().map(item => item.payload.name)).toEqual(names);
});

test('a save on full storage is reported', async () => {
  phone.device.setState({isStorageFull: true});

  await expect(
    phone.dispatch(saveRecord('project', PROJECT)),
  ).rejects.toMatchObject({code: 'storage_failed'});
});

test('a save that is reported as failed is never sent', async () => {
  jest
    .spyOn(phone.workspace.database, 'executeBatch')
    .mockRejectedValueOnce(new Error('disk is full'));

  await expect(
    phone.dispatch(saveRecord('project', PROJECT)),
  ).rejects.toThrow();

  expect(phone.listOutboxItems()).toEqual([]);
});

test("another user's workspace on the same phone holds none of the user's work", async () => {
  await phone.dispatch(saveRecord('project', PROJECT));

  const {outbox, reader} = await Workspace.open(phone.services, 'user-2');

  expect(outbox.listItems()).toEqual([]);
  expect(await reader.listRecords({entity: 'project'})).toEqual([]);
});

function failNextCall(object, functionName) {
  jest
    .spyOn(object, functionName)
    .mockRejectedValueOnce(new Error('disk is full'));
}

test('a save that cannot be withdrawn is not reported as failed', async () => {
  failNextCall(phone.workspace.database, 'executeBatch');
  failNextCall(phone.workspace.store, 'removeMany');

  await phone.dispatch(saveRecord('project', PROJECT));

  expect(phone.listOutboxItems()).toMatchObject([{payload: PROJECT}]);
});

test('a row that could not be written is displayed after the next save', async () => {
  failNextCall(phone.workspace.database, 'executeBatch');
  failNextCall(phone.workspace.store, 'removeMany');
  await phone.dispatch(saveRecord('project', PROJECT));

  await phone.dispatch(saveRecord('job', {id: 'job-1', title: 'Drainage'}));

  expect(await phone.listRecords('project')).toMatchObject([PROJECT]);
});

test('the app starts on full storage with unsent work', async () => {
  await phone.dispatch(saveRecord('project', PROJECT));
  phone.device.setState({isStorageFull: true});

  await phone.restartApp();

  expect(await phone.listRecords('project')).toMatchObject([PROJECT]);
});
