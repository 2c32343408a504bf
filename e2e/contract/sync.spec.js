import {randomUUID} from 'node:crypto';
import {InMemoryServer} from '@dev/fakes/InMemoryServer';
import {expect, test} from '../support/fixtures';
import {buildEntry} from '../support/time';

function createInMemorySessions() {
  const server = new InMemoryServer();
  const sendJson = async (method, path, body) => {
    const request = new Request(`http://127.0.0.1${path}`, {
      method,
      body: JSON.stringify(body),
    });
    return (await server.handleRequest(request)).json();
  };
  return {worker: {sendJson}, supervisor: {sendJson}};
}

function createItem(payload, op = 'update') {
  return {
    id: randomUUID(),
    entity: 'timeEntry',
    op,
    modifiedAt: new Date(),
    baseVersion: payload.version,
    payload,
  };
}

async function pushItem(session, item) {
  const {results} = await session.sendJson('POST', '/sync/push', {
    deviceId: 'contract',
    sentAt: new Date(),
    items: [item],
  });
  return results[0];
}

function pullPage(session, cursor = '') {
  return session.sendJson('GET', `/sync?since=${cursor}`);
}

function defineContract(getSessions) {
  let worker, supervisor, firstItem, entry, cursor;

  test.beforeEach(async ({company}) => {
    ({worker, supervisor} = getSessions(company));
    firstItem = createItem(buildEntry(company, {id: randomUUID()}), 'create');
    entry = (await pushItem(worker, firstItem)).record;
    cursor = (await pullPage(worker)).cursor;
  });

  test('a pull returns the pushed record', async () => {
    expect((await pullPage(worker)).changes.timeEntry.records).toEqual([entry]);
  });

  test('a replayed item changes nothing', async () => {
    await pushItem(worker, firstItem);

    expect((await pullPage(worker, cursor)).changes).toEqual({});
  });

  test('a delete is pulled as a tombstone', async () => {
    await pushItem(worker, createItem(entry, 'delete'));

    expect((await pullPage(worker, cursor)).changes.timeEntry).toEqual({
      records: [],
      deletedIds: [entry.id],
    });
  });

  test('an approved time entry answers 409', async () => {
    const submitted = await pushItem(
      worker,
      createItem({...entry, status: 'submitted'}),
    );
    const approved = await pushItem(
      supervisor,
      createItem({...submitted.record, status: 'approved'}),
    );

    const result = await pushItem(
      worker,
      createItem({...entry, note: 'Edited'}),
    );

    expect(result).toMatchObject({
      status: 409,
      error: {code: 'record_approved'},
      record: approved.record,
    });
  });
}

test.describe('the Go server', () => defineContract(company => company));
test.describe('the in-memory server', () =>
  defineContract(createInMemorySessions));
