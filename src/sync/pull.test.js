import {createTestPhone} from '@dev/testing/createTestPhone';
import {createErrorResponse} from '@dev/testing/responses';
import {saveRecord} from '@redux/records';
import {pullChanges} from './pull';

const PROJECT = {
  id: 'project-1',
  number: '100',
  name: 'Culvert',
  status: 'active',
};

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
  phone.server.storeRecord('project', PROJECT);
  await phone.syncRecords();
});

function refuseCursors(code) {
  phone.fetch = async request =>
    new URL(request.url).searchParams.get('since')
      ? createErrorResponse(410, code)
      : phone.server.handleRequest(request);
}

test('a tombstone removes the record', async () => {
  phone.server.deleteRecord('project', PROJECT.id);

  await pullChanges(phone.workspace);

  expect(await phone.listRecords('project')).toEqual([]);
});

test('a pull does not replace a record that has an outbox item', async () => {
  await phone.dispatch(saveRecord('project', {...PROJECT, name: 'Local'}));
  phone.server.storeRecord('project', {...PROJECT, name: 'Remote'});

  await pullChanges(phone.workspace);

  expect(await phone.listRecords('project')).toMatchObject([{name: 'Local'}]);
});

test('a page that could not be stored is pulled again', async () => {
  phone.server.storeRecord('project', {...PROJECT, name: 'Remote'});
  phone.device.setState({isStorageFull: true});
  await expect(pullChanges(phone.workspace)).rejects.toThrow();
  phone.device.setState({isStorageFull: false});

  await pullChanges(phone.workspace);

  expect(await phone.listRecords('project')).toMatchObject([{name: 'Remote'}]);
});

test('a role change removes the records that the full pull does not deliver', async () => {
  phone.server.rows.delete(`project/${PROJECT.id}`);
  refuseCursors('role_changed');

  await pullChanges(phone.workspace);

  expect(await phone.listRecords('project')).toEqual([]);
});

test('a role change keeps unsent work', async () => {
  await phone.dispatch(saveRecord('job', {id: 'job-1', title: 'Drainage'}));
  refuseCursors('role_changed');

  await pullChanges(phone.workspace);

  expect(await phone.listRecords('job')).toMatchObject([
    {syncState: 'pending'},
  ]);
});

test('a cursor that the server cannot read starts a full pull', async () => {
  phone.server.storeRecord('project', {...PROJECT, name: 'Remote'});
  const error = {code: 'malformed', message: 'unreadable', field: 'since'};

  await phone.syncThrough(
    jest
      .fn(phone.fetch)
      .mockResolvedValueOnce(Response.json({error}, {status: 400})),
  );

  expect(await phone.listRecords('project')).toMatchObject([{name: 'Remote'}]);
});

test('a record whose index function throws does not block its page', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  phone.server.storeRecord('timeEntry', {id: 'entry-1', start: 'not a time'});
  phone.server.storeRecord('project', {...PROJECT, name: 'Remote'});

  await pullChanges(phone.workspace);

  expect(await phone.listRecords('project')).toMatchObject([{name: 'Remote'}]);
});
