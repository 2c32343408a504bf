import {throwIfStorageFull} from './deviceState';

// The limit of the SQLite that AsyncStorage uses on older Android.
const MAX_KEY_COUNT = 999;

function throwIfTooManyKeys(keys) {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error('too many SQL variables');
  }
}

/** @returns {import('../../src/services').KeyValueStore} */
export function openFakeKeyValueStore({disk, device}, name) {
  const diskKey = `keyValue/${name}`;
  const readValues = async () => (await disk.get(diskKey)) ?? {};
  const setMany = async entries => {
    throwIfStorageFull(device);
    throwIfTooManyKeys(Object.keys(entries));
    await disk.update(diskKey, values => ({...values, ...entries}));
  };
  const removeMany = async keys => {
    throwIfTooManyKeys(keys);
    await disk.update(diskKey, (values = {}) =>
      Object.fromEntries(
        Object.entries(values).filter(([key]) => !keys.includes(key)),
      ),
    );
  };
  return {
    getItem: async key => (await readValues())[key] ?? null,
    async getMany(keys) {
      throwIfTooManyKeys(keys);
      const values = await readValues();
      return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
    },
    getAllKeys: async () => Object.keys(await readValues()),
    setItem: (key, value) => setMany({[key]: value}),
    setMany,
    removeItem: key => removeMany([key]),
    removeMany,
    clear: () => disk.del(diskKey),
  };
}
