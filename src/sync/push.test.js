import {createTestPhone} from '@dev/testing/createTestPhone';
import {
  createErrorResponse,
  createPortalResponse,
  refuseItems,
} from '@dev/testing/responses';
import {retryItem, discardItem} from '@redux/outbox';
import {deleteRecord, saveChanges, saveRecord} from '@redux/records';
import {listNotices} from '@storage/notices';

const PROJECT = {
  id: 'project-1',
  number: '100',
  name: 'Culvert',
  status: 'active',
};
const OTHER_PROJECT = {...PROJECT, id: 'project-2', number: '200'};
const JOB = {
  id: 'job-1',
  projectId: PROJECT.id,
  title: 'Drainage',
  status: 'open',
};

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

async function saveRefusedProject(project = PROJECT) {
  await phone.dispatch(saveRecord('project', project));
  await phone.syncThrough(
    refuseItems(phone.server, item => item.payload.id === project.id),
  );
}

test('an accepted item leaves the outbox, and its record is synced', async () => {
  await phone.dispatch(saveRecord('project', PROJECT));

  await phone.syncRecords();

  expect(phone.listOutboxItems()).toEqual([]);
  expect(await phone.listRecords('project')).toMatchObject([
    {...PROJECT, syncState: 'synced'},
  ]);
});

test('writes of one record are applied in order', async () => {
  await phone.dispatch(saveRecord('project', PROJECT));
  await phone.dispatch(saveRecord('project', {...PROJECT, name: 'Bridge'}));

  await phone.syncRecords();

  expect(phone.server.listRecords('project')).toMatchObject([{name: 'Bridge'}]);
});

test('a delete reaches the server', async () => {
  await phone.dispatch(saveRecord('project', PROJECT));
  await phone.syncRecords();

  await phone.dispatch(deleteRecord('project', PROJECT));
  await phone.syncRecords();

  expect(phone.server.listRecords('project')).toEqual([]);
});

test('a push whose response is lost is applied once', async () => {
  await phone.dispatch(saveRecord('project', PROJECT));
  const loseResponse = async request => {
    await phone.server.handleRequest(request);
    throw new TypeError('Network request failed');
  };
  await expect(phone.syncThrough(loseResponse)).rejects.toMatchObject({
    code: 'unreachable',
  });
  const [firstCopy] = phone.server.listRecords('project');

  await phone.syncRecords();

  expect(phone.server.listRecords('project')).toEqual([firstCopy]);
});

test.each([
  ['a captive portal page', () => createPortalResponse()],
  ['a 404 page of a proxy', () => createPortalResponse(404)],
  ['JSON without results', () => Response.json({ok: true})],
  [
    'a result for another item',
    () => Response.json({results: [{id: 'other', status: 200}]}),
  ],
  ['status 403', () => createErrorResponse(403, 'account_disabled')],
  ['status 408', () => createErrorResponse(408, 'server_error')],
  ['status 429', () => createErrorResponse(429, 'too_many_attempts')],
  ['status 500', () => createErrorResponse(500, 'server_error')],
])('an item stays pending after %s', async (_name, createResponse) => {
  await phone.dispatch(saveRecord('project', PROJECT));

  await expect(
    phone.syncThrough(async () => createResponse()),
  ).rejects.toThrow();

  expect(await phone.listRecords('project')).toMatchObject([
    {syncState: 'pending'},
  ]);
});

test('a refused item fails alone and keeps its contents', async () => {
  await phone.dispatch(saveRecord('project', OTHER_PROJECT));

  await saveRefusedProject();

  expect(await phone.listRecords('project')).toMatchObject([
    {...PROJECT, syncState: 'failed'},
    {...OTHER_PROJECT, syncState: 'synced'},
  ]);
});

test('a refused request is halved until the item at fault fails alone', async () => {
  const records = ['1', '2', '3', '4', '5'].map(number => ({
    ...PROJECT,
    id: `project-${number}`,
    number,
  }));
  await phone.dispatch(
    saveChanges(records.map(record => ({entity: 'project', record}))),
  );

  await phone.syncThrough(async request =>
    (await request.clone().text()).includes('project-3')
      ? createErrorResponse(413, 'too_large')
      : phone.server.handleRequest(request),
  );

  expect(phone.listOutboxItems()).toMatchObject([
    {payload: {id: 'project-3'}, lastError: {code: 'too_large'}},
  ]);
});

test('a failed item is not sent again by itself', async () => {
  await saveRefusedProject();

  await phone.syncRecords();

  expect(phone.server.listRecords('project')).toEqual([]);
});

test('a retry is a new item', async () => {
  await saveRefusedProject();
  const [failedItem] = phone.listOutboxItems();

  await phone.dispatch(retryItem(failedItem));

  expect(phone.workspace.outbox.listPendingItems()).toMatchObject([
    {id: expect.not.stringContaining(failedItem.id), payload: PROJECT},
  ]);
});

test('an accepted write clears the earlier failed item of its record', async () => {
  await saveRefusedProject();

  await phone.dispatch(saveRecord('project', {...PROJECT, number: '101'}));
  await phone.syncRecords();

  expect(phone.listOutboxItems()).toEqual([]);
});

test('a failed item is sent again once the record that it refers to is accepted', async () => {
  await phone.dispatch(saveRecord('job', JOB));
  await phone.syncThrough(refuseItems(phone.server, () => true));

  await phone.dispatch(saveRecord('project', PROJECT));
  await phone.syncRecords();

  expect(phone.server.listRecords('job')).toMatchObject([JOB]);
});

test('discarding a failed item restores the server copy', async () => {
  phone.server.storeRecord('project', PROJECT);
  await saveRefusedProject({...PROJECT, name: 'Bridge'});

  await phone.dispatch(discardItem(phone.listOutboxItems()[0]));

  expect(await phone.listRecords('project')).toMatchObject([
    {name: 'Culvert', syncState: 'synced'},
  ]);
});

test('a refused review is discarded with a notice', async () => {
  await phone.dispatch(
    saveChanges([{entity: 'project', record: PROJECT, isReview: true}]),
  );

  await phone.syncThrough(refuseItems(phone.server, () => true));

  expect(phone.listOutboxItems()).toEqual([]);
  expect(await listNotices(phone.workspace.database)).toMatchObject([
    {kind: 'reviewRefused'},
  ]);
});

test('a push that starts during a failing save does not send it', async () => {
  let pendingSync;
  jest
    .spyOn(phone.workspace.database, 'executeBatch')
    .mockImplementationOnce(async () => {
      pendingSync = phone.syncRecords();
      throw new Error('disk is full');
    });

  await expect(
    phone.dispatch(saveRecord('project', PROJECT)),
  ).rejects.toThrow();
  await pendingSync;

  expect(phone.server.listRecords('project')).toEqual([]);
});

test('large items are sent in separate requests', async () => {
  const pushItems = jest.spyOn(phone.server, 'pushItems');
  const address = 'x'.repeat(150_000);
  await phone.dispatch(saveRecord('project', {...PROJECT, address}));
  await phone.dispatch(saveRecord('project', {...OTHER_PROJECT, address}));

  await phone.syncRecords();

  expect(pushItems.mock.calls.map(([items]) => items.length)).toEqual([1, 1]);
});

test('an item that is refused for an invalidated cursor is sent after the pull', async () => {
  await phone.dispatch(saveRecord('project', PROJECT));

  await phone.syncThrough(
    jest
      .fn(phone.fetch)
      .mockResolvedValueOnce(createErrorResponse(410, 'role_changed')),
  );

  expect(phone.server.listRecords('project')).toMatchObject([PROJECT]);
});

test('an item stored in outbox format 1 is sent', async () => {
  await phone.workspace.store.setMany({
    outboxSequence: '7',
    'outbox/7': `{"id": "item-1", "entity": "project", "op": "create", "attempts": 0, "sequence": 7,
      "modifiedAt": "2026-05-04T05:00:00.000Z",
      "payload": {"id": "project-1", "number": "100", "name": "Culvert", "status": "active"}}`,
  });
  await phone.restartApp();

  await phone.syncRecords();

  expect(phone.server.listRecords('project')).toMatchObject([PROJECT]);
});
