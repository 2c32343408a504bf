import mitt from 'mitt';
import {ApiClient} from '@api/ApiClient';
import {createJsonStore} from '@storage/jsonStore';
import {applyMigrations} from '@storage/migrations';
import {Outbox} from '@storage/Outbox';
import {RecordReader} from '@storage/RecordReader';
import {RecordWriter} from '@storage/RecordWriter';
import {createId} from '@utils/ids';
import {pullChanges} from './pull';
import {pushOutbox} from './push';
import {SyncScheduler} from './SyncScheduler';

async function getOrCreateDeviceId(store) {
  let deviceId = await store.getItem('deviceId');
  if (!deviceId) {
    deviceId = createId();
    await store.setItem('deviceId', deviceId);
  }
  return deviceId;
}

/**
 * One user's storage, API client and sync. Nothing in it is shared with another user.
 *
 * `events` emits `changed` with the names of the changed entities (`sync` for the outbox and
 * notices), `statusChanged` with part of the sync status, and `itemsQueued`.
 */
export class Workspace {
  /** @param {import('../services').Services} services */
  static async open(services, userId) {
    const store = services.openKeyValueStore(`user-${userId}`);
    const database = await services.openDatabase(`user-${userId}`);
    await applyMigrations(database);
    const deviceId = await getOrCreateDeviceId(store);
    const workspace = new Workspace({
      services,
      userId,
      deviceId,
      store,
      database,
    });
    await workspace.outbox.loadItems();
    await workspace.writer.replayOutbox();
    return workspace;
  }

  constructor({services, userId, deviceId, store, database}) {
    this.services = services;
    this.userId = userId;
    this.deviceId = deviceId;
    this.store = store;
    this.database = database;
    this.events = mitt();
    this.api = new ApiClient(services, userId);
    this.drafts = createJsonStore(store, 'draft/');
    this.outbox = new Outbox(store);
    this.reader = new RecordReader(database);
    this.writer = new RecordWriter({
      database,
      outbox: this.outbox,
      clock: services.clock,
      events: this.events,
    });
    this.scheduler = new SyncScheduler(
      services,
      () => this.syncRecords(),
      status => this.events.emit('statusChanged', status),
    );
    this.events.on('itemsQueued', () => this.requestSync());
  }

  requestSync() {
    return this.scheduler.requestRun();
  }

  async syncRecords() {
    await pushOutbox(this);
    await pullChanges(this);
  }

  startSync() {
    this.scheduler.start();
  }

  stopSync() {
    this.scheduler.stop();
    this.events.all.clear();
  }

  /** Ends the session and deletes everything that the phone stores for the user. */
  async deleteData() {
    this.stopSync();
    await this.api.endSession();
    await this.writer.runExclusive(async () => {
      await this.store.clear();
      await this.database.deleteDatabase();
    });
  }
}
