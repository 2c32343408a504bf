import {Mutex} from 'async-mutex';

/**
 * Stores JSON values under keys that start with `prefix`.
 *
 * @param {import('../services').KeyValueStore} store
 */
export function createJsonStore(store, prefix = '') {
  // The native store does not promise to apply overlapping calls in order.
  const mutex = new Mutex();
  return {
    listKeys: async () =>
      (await store.getAllKeys())
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    /** Resolves to null if `key` has no value. */
    readValue: async key =>
      JSON.parse(await mutex.runExclusive(() => store.getItem(prefix + key))),
    writeValue: (key, value) =>
      mutex.runExclusive(() =>
        store.setItem(prefix + key, JSON.stringify(value)),
      ),
    deleteValue: key =>
      mutex.runExclusive(() => store.removeItem(prefix + key)),
  };
}

/**
 * Returns the store for what belongs to the phone and not to a user.
 *
 * @param {import('../services').Services} services
 */
export function openDeviceStore(services) {
  return createJsonStore(services.openKeyValueStore('device'));
}
