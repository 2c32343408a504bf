/**
 * @template T
 * @param {T[]} items
 * @param {(item: T) => number} getValue
 */
export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/**
 * @template T, K
 * @param {T[]} items
 * @param {(item: T) => K} getKey
 * @returns {Map<K, T[]>} Groups in order of first appearance.
 */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}

/**
 * @template T
 * @param {T[]} values
 */
export function listDistinct(values) {
  return [...new Set(values)];
}

/**
 * @template T
 * @param {T[]} items
 * @returns {T[][]} Consecutive slices of at most `size` items.
 */
export function splitIntoChunks(items, size) {
  return Array.from({length: Math.ceil(items.length / size)}, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/**
 * @template T
 * @param {T[]} items
 * @param {(item: T) => string | number} getKey
 * @returns {T[]} A copy in ascending order of key. Items with equal keys keep their order.
 */
export function sortBy(items, getKey) {
  return items
    .map(item => ({item, key: getKey(item)}))
    .sort((first, second) => compareKeys(first.key, second.key))
    .map(({item}) => item);
}

function compareKeys(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
