const ITEM_KEY_PREFIX = 'outbox/';
const SEQUENCE_KEY = 'outboxSequence';

/**
 * One write that the server has not accepted.
 *
 * @typedef {object} OutboxItem
 * @property {number} sequence Orders the items.
 * @property {string} id Identifies the mutation, so that the server applies it once.
 * @property {string} entity
 * @property {'create' | 'update' | 'delete'} op
 * @property {object} payload The whole record.
 * @property {string} modifiedAt
 * @property {number} [baseVersion]
 * @property {boolean} [isReview] Set for an approval or rejection, which is discarded if refused.
 * @property {number} attempts The number of refusals.
 * @property {{code: string, message: string, field?: string}} [lastError] Set on a failed item.
 */

/** @param {OutboxItem} item */
export function getRecordKey(item) {
  return `${item.entity}/${item.payload.id}`;
}

/** @returns {Map<string, OutboxItem>} The latest item of each record, by `getRecordKey`. */
export function mapLatestItems(items) {
  return new Map(items.map(item => [getRecordKey(item), item]));
}

function getStorageKey(item) {
  return `${ITEM_KEY_PREFIX}${item.sequence}`;
}

/** The write-ahead log, with one key per item. Memory changes only after storage has. */
export class Outbox {
  /** @param {import('../services').KeyValueStore} store */
  constructor(store) {
    this.store = store;
    this.itemsBySequence = new Map();
    this.lastSequence = 0;
  }

  async loadItems() {
    const keys = await this.store.getAllKeys();
    const values = await this.store.getMany(
      keys.filter(key => key.startsWith(ITEM_KEY_PREFIX)),
    );
    for (const item of Object.values(values).map(value => JSON.parse(value))) {
      this.itemsBySequence.set(item.sequence, item);
    }
    this.lastSequence = Number(await this.store.getItem(SEQUENCE_KEY));
  }

  /** @returns {OutboxItem[]} Oldest first. */
  listItems() {
    return [...this.itemsBySequence.values()].sort(
      (first, second) => first.sequence - second.sequence,
    );
  }

  /** @returns {OutboxItem[]} The items that have not failed, oldest first. */
  listPendingItems() {
    return this.listItems().filter(item => !item.lastError);
  }

  /** Stores new items atomically and returns them with their sequence numbers. */
  async appendItems(items) {
    const sequenced = items.map(item => ({
      ...item,
      sequence: ++this.lastSequence,
    }));
    await this.storeItems(sequenced);
    return sequenced;
  }

  /** Stores items atomically, each in place of the one with its sequence number. */
  async storeItems(items) {
    if (items.length === 0) {
      return;
    }
    await this.store.setMany({
      ...Object.fromEntries(
        items.map(item => [getStorageKey(item), JSON.stringify(item)]),
      ),
      [SEQUENCE_KEY]: String(this.lastSequence),
    });
    items.forEach(item => this.itemsBySequence.set(item.sequence, item));
  }

  async removeItems(items) {
    if (items.length === 0) {
      return;
    }
    await this.store.removeMany(items.map(getStorageKey));
    items.forEach(item => this.itemsBySequence.delete(item.sequence));
  }
}
