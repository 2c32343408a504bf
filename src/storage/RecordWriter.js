import {Mutex} from 'async-mutex';
import {AppError} from '@domain/AppError';
import {toIsoString} from '@domain/calendar';
import {createId} from '@utils/ids';
import {listChangeTags} from './changeTags';
import {getRecordKey, mapLatestItems} from './Outbox';
import {buildRowStatements, readServerCopy} from './recordRows';
import {listChangedRestrictedFields} from './restrictedFields';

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

function throwStorageError(cause) {
  throw new AppError('storage_failed', cause.message);
}

/** The one write path to the outbox and the record rows. */
export class RecordWriter {
  /**
   * @param {object} dependencies
   * @param {import('../services').Database} dependencies.database
   * @param {import('./RecordReader').RecordReader} dependencies.reader
   * @param {import('./Outbox').Outbox} dependencies.outbox
   * @param {{now: () => number}} dependencies.clock
   * @param {import('mitt').Emitter} dependencies.events
   */
  constructor({database, reader, outbox, clock, events}) {
    this.database = database;
    this.reader = reader;
    this.outbox = outbox;
    this.clock = clock;
    this.events = events;
    this.mutex = new Mutex();
    /** Set while the rows may disagree with the outbox: at start-up, and after a failed row write. */
    this.needsRepair = true;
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
      await this.repairRows().catch(throwStorageError);
      const items = await Promise.all(
        (await buildChanges()).map(async change => ({
          ...this.createItem(change),
          restrictedFields: await listChangedRestrictedFields(
            this.reader,
            change,
          ),
        })),
      );
      await this.enqueueItems(items).catch(throwStorageError);
      this.events.emit('itemsQueued');
    });
  }

  /** Queues a failed item again. */
  retryItem(itemId) {
    return this.runExclusive(() =>
      this.requeueItems(
        this.outbox
          .listItems()
          .filter(item => item.id === itemId && item.lastError),
      ),
    );
  }

  /** Queues failed items again. The caller holds `runExclusive`. */
  async requeueItems(items) {
    if (items.length > 0) {
      await this.outbox.storeItems(items.map(createRetryItem));
      await this.refreshRows(items);
      this.events.emit('itemsQueued');
    }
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

  /** Runs at start-up, and never rejects: on full storage the app must still open and send its outbox. */
  replayOutbox() {
    return this.runExclusive(() => this.repairRows().catch(() => {}));
  }

  /** Makes the rows agree with the outbox, if they may not. The caller holds `runExclusive`. */
  async repairRows() {
    if (this.needsRepair) {
      const rows = await this.database.queryRows(
        "SELECT entity, id FROM records WHERE sync_state <> 'synced'",
      );
      await this.refreshRows([
        ...rows.map(({entity, id}) => ({entity, payload: {id}})),
        ...this.outbox.listItems(),
      ]);
      this.needsRepair = false;
    }
  }

  /**
   * Runs `statements`, then stores rows, in one transaction. The caller holds `runExclusive`.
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
    const rows = serverCopies.map(copy => ({
      ...copy,
      latestItem: latestItems.get(`${copy.entity}/${copy.id}`),
    }));
    await this.database.executeBatch([
      ...statements,
      ...buildRowStatements(rows),
    ]);
    this.events.emit('changed', [...listChangeTags(rows), 'sync']);
  }

  async refreshRows(items) {
    try {
      const serverCopies = await Promise.all(
        [...mapLatestItems(items).values()].map(({entity, payload}) =>
          readServerCopy(this.database, entity, payload.id),
        ),
      );
      await this.writeRows(serverCopies);
    } catch (error) {
      this.needsRepair = true;
      throw error;
    }
  }

  async enqueueItems(items) {
    const storedItems = await this.outbox.appendItems(items);
    try {
      await this.refreshRows(storedItems);
    } catch (error) {
      // The user is told that the save failed and will repeat it, so it must not be sent.
      // Items that cannot be withdrawn will be sent, so their save counts as done.
      const isWithdrawn = await this.outbox.removeItems(storedItems).then(
        () => true,
        () => false,
      );
      if (isWithdrawn) {
        throw error;
      }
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
