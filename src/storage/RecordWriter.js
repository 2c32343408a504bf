import {Mutex} from 'async-mutex';
import {AppError} from '@domain/AppError';
import {toIsoString} from '@domain/calendar';
import {listDistinct} from '@utils/collections';
import {createId} from '@utils/ids';
import {getRecordKey, mapLatestItems} from './Outbox';
import {buildRowStatement, readServerCopy} from './recordRows';

/**
 * @typedef {object} Change
 * @property {string} entity
 * @property {object} record The whole record, with the `version` that the user saw.
 * @property {boolean} [isDelete]
 * @property {boolean} [isReview]
 */

function getOperation({record, isDelete}) {
  if (isDelete) {
    return 'delete';
  }
  return record.version ? 'update' : 'create';
}

/** Returns a pending copy of a failed item. The server would replay its refusal for the same id. */
export function createRetryItem({lastError, ...item}) {
  return {...item, id: createId()};
}

/** The one write path to the outbox and the record rows. */
export class RecordWriter {
  /**
   * @param {object} dependencies
   * @param {import('../services').Database} dependencies.database
   * @param {import('./Outbox').Outbox} dependencies.outbox
   * @param {{now: () => number}} dependencies.clock
   * @param {import('mitt').Emitter} dependencies.events
   */
  constructor({database, outbox, clock, events}) {
    this.database = database;
    this.outbox = outbox;
    this.clock = clock;
    this.events = events;
    this.mutex = new Mutex();
  }

  /** Runs `operation` while no other write runs. */
  runExclusive(operation) {
    return this.mutex.runExclusive(operation);
  }

  /**
   * Saves the changes of one user action atomically. No other write runs between what
   * `buildChanges` reads and the save.
   *
   * @param {() => Change[] | Promise<Change[]>} buildChanges
   */
  saveChanges(buildChanges) {
    return this.runExclusive(async () => {
      const items = (await buildChanges()).map(change =>
        this.createItem(change),
      );
      try {
        await this.enqueueItems(items);
      } catch (error) {
        throw new AppError('storage_failed', error.message);
      }
      this.events.emit('itemsQueued');
    });
  }

  /** Queues a failed item again. */
  retryItem(itemId) {
    return this.runExclusive(async () => {
      const items = this.outbox
        .listItems()
        .filter(item => item.id === itemId && item.lastError);
      await this.outbox.storeItems(items.map(createRetryItem));
      await this.refreshRows(items);
      this.events.emit('itemsQueued');
    });
  }

  /** Removes the failed items of the record that `failedItem` writes, which restores the server copy. */
  discardItem(failedItem) {
    return this.runExclusive(async () => {
      const items = this.outbox
        .listItems()
        .filter(
          item =>
            item.lastError && getRecordKey(item) === getRecordKey(failedItem),
        );
      await this.outbox.removeItems(items);
      await this.refreshRows(items);
    });
  }

  /** Makes the rows agree with the outbox, as they may not after a crash between the two writes. */
  replayOutbox() {
    return this.runExclusive(async () => {
      const rows = await this.database.queryRows(
        "SELECT entity, id FROM records WHERE sync_state <> 'synced'",
      );
      await this.refreshRows([
        ...rows.map(({entity, id}) => ({entity, payload: {id}})),
        ...this.outbox.listItems(),
      ]);
    });
  }

  /**
   * Stores rows and `statements` in one transaction. The caller holds `runExclusive`.
   *
   * @param {import('./recordRows').ServerCopy[]} serverCopies
   * @param {object} [options]
   * @param {import('../services').Statement[]} [options.statements]
   * @param {import('./Outbox').OutboxItem[]} [options.items] The outbox that the rows reflect.
   */
  async writeRows(
    serverCopies,
    {statements = [], items = this.outbox.listItems()} = {},
  ) {
    const latestItems = mapLatestItems(items);
    await this.database.executeBatch([
      ...serverCopies.map(copy =>
        buildRowStatement(copy, latestItems.get(`${copy.entity}/${copy.id}`)),
      ),
      ...statements,
    ]);
    const entities = listDistinct(serverCopies.map(copy => copy.entity));
    this.events.emit('changed', [...entities, 'sync']);
  }

  async refreshRows(items) {
    const serverCopies = await Promise.all(
      [...mapLatestItems(items).values()].map(({entity, payload}) =>
        readServerCopy(this.database, entity, payload.id),
      ),
    );
    await this.writeRows(serverCopies);
  }

  async enqueueItems(items) {
    const storedItems = await this.outbox.appendItems(items);
    try {
      await this.refreshRows(storedItems);
    } catch (error) {
      // The user is told that the save failed and will repeat it, so it must not be sent.
      await this.outbox.removeItems(storedItems);
      throw error;
    }
  }

  createItem(change) {
    const {syncState, ...payload} = change.record;
    return {
      id: createId(),
      entity: change.entity,
      op: getOperation(change),
      payload,
      modifiedAt: toIsoString(this.clock.now()),
      baseVersion: payload.version,
      isReview: change.isReview,
      attempts: 0,
    };
  }
}
