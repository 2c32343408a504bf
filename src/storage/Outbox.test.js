import {createDeviceState} from '@dev/fakes/deviceState';
import {openFakeKeyValueStore} from '@dev/fakes/keyValueStore';
import {createMemoryDisk} from '@dev/fakes/memoryDisk';
import {Outbox} from './Outbox';

// As many as approving one week for 400 employees queues.
const ITEMS = Array.from({length: 2000}, (_, index) => ({id: `item-${index}`}));

let store;

beforeEach(() => {
  store = openFakeKeyValueStore(
    {disk: createMemoryDisk(), device: createDeviceState()},
    'user',
  );
});

async function listStoredItems() {
  const outbox = new Outbox(store);
  await outbox.loadItems();
  return outbox.listItems();
}

test('2,000 appended items are loaded in order', async () => {
  await new Outbox(store).appendItems(ITEMS);

  expect(await listStoredItems()).toMatchObject(ITEMS);
});

test('2,000 items are removed', async () => {
  const outbox = new Outbox(store);

  await outbox.removeItems(await outbox.appendItems(ITEMS));

  expect(await listStoredItems()).toEqual([]);
});

test('an append that fails partway leaves no item', async () => {
  store.setMany = jest
    .fn()
    .mockImplementationOnce(store.setMany)
    .mockRejectedValue(new Error('disk is full'));

  await expect(new Outbox(store).appendItems(ITEMS)).rejects.toThrow(
    'disk is full',
  );

  expect(await listStoredItems()).toEqual([]);
});

test('prepended items are loaded before all others', async () => {
  const outbox = new Outbox(store);
  await outbox.appendItems(ITEMS.slice(4, 6));

  await outbox.prependItems(ITEMS.slice(2, 4));
  await outbox.prependItems(ITEMS.slice(0, 2));

  expect(await listStoredItems()).toMatchObject(ITEMS.slice(0, 6));
});
