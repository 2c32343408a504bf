import {splitIntoChunks} from '@utils/collections';

const ITEM_KEY_PREFIX = 'outbox/';
const SEQUENCE_KEY = 'outboxSequence';
// AsyncStorage binds each key as an SQL variable, and SQLite before 3.32, as on older Android, allows 999.
const MAX_ITEMS_PER_CALL = 900;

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
 * @property {string[]} [restrictedFields] The changed fields that the server may ignore.
 * @property {import('@sync/recovery/resentItems').Resend} [resend] Set for work that a restore lost.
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
    const itemKeys = keys.filter(key => key.startsWith(ITEM_KEY_PREFIX));
    for (const chunk of splitIntoChunks(itemKeys, MAX_ITEMS_PER_CALL)) {
      for (const value of Object.values(await this.store.getMany(chunk))) {
        const item = JSON.parse(value);
        this.itemsBySequence.set(item.sequence, item);
      }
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

  /** Stores new items and returns them with their sequence numbers. If it fails, none stays stored. */
  async appendItems(items) {
    const sequenced = items.map(item => ({
      ...item,
      sequence: ++this.lastSequence,
    }));
    try {
      await this.storeItems(sequenced);
    } catch (error) {
      await this.removeItems(
        sequenced.filter(item => this.itemsBySequence.has(item.sequence)),
      );
      throw error;
    }
    return sequenced;
  }

  /** Stores new items ahead of all others. Their sequence numbers are negative. */
  prependItems(items) {
    const endSequence = Math.min(this.listItems()[0]?.sequence ?? 0, 0);
    return this.storeItems(
      items.map((item, index) => ({
        ...item,
        sequence: endSequence - items.length + index,
      })),
    );
  }

  /** Stores each item in place of the one with its sequence number, `MAX_ITEMS_PER_CALL` in a transaction. */
  async storeItems(items) {
    for (const chunk of splitIntoChunks(items, MAX_ITEMS_PER_CALL)) {
      await this.store.setMany({
        ...Object.fromEntries(
          chunk.map(item => [getStorageKey(item), JSON.stringify(item)]),
        ),
        [SEQUENCE_KEY]: String(this.lastSequence),
      });
      chunk.forEach(item => this.itemsBySequence.set(item.sequence, item));
    }
  }

  async removeItems(items) {
    for (const chunk of splitIntoChunks(items, MAX_ITEMS_PER_CALL)) {
      await this.store.removeMany(chunk.map(getStorageKey));
      chunk.forEach(item => this.itemsBySequence.delete(item.sequence));
    }
  }
}
