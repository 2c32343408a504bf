/** Storage that outlives an app restart in a test, with the functions of idb-keyval that the fakes use. */
export function createMemoryDisk() {
  const values = new Map();
  return {
    get: async key => values.get(key),
    set: async (key, value) => {
      values.set(key, value);
    },
    update: async (key, getValue) => {
      values.set(key, getValue(values.get(key)));
    },
    del: async key => {
      values.delete(key);
    },
    keys: async () => [...values.keys()],
  };
}
