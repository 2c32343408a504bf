import mitt from 'mitt';
import {ApiClient} from '@api/ApiClient';
import {createJsonStore} from '@storage/jsonStore';
import {MediaStore} from '@storage/MediaStore';
import {applyMigrations} from '@storage/migrations';
import {Outbox} from '@storage/Outbox';
import {RecordEvictor} from '@storage/RecordEvictor';
import {RecordReader} from '@storage/RecordReader';
import {RecordWriter} from '@storage/RecordWriter';
import {createId} from '@utils/ids';
import {fetchArchivedRecords} from './archive';
import {LiveConnection} from './LiveConnection';
import {MediaDownloader} from './MediaDownloader';
import {evictMediaDaily} from './mediaEviction';
import {uploadPendingMedia} from './mediaUpload';
import {pullChanges} from './pull';
import {pushOutbox} from './push';
import {isCursorError} from './requestErrors';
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
 * Records, uploads and downloads have a scheduler each, so that a stalled file delays no record.
 *
 * `events` emits `changed` with the names of the changed entities (`sync` for the outbox and
 * notices, `media` for files), `statusChanged` with part of the sync status, `itemsQueued`,
 * `mediaQueued`, `mediaUploaded` and `recordsPulled`.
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
    await workspace.media.loadUnsentKeys();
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
    this.media = new MediaStore(services, database, `media-${userId}`);
    this.downloader = new MediaDownloader(this);
    this.reader = new RecordReader(database);
    this.writer = new RecordWriter({
      database,
      reader: this.reader,
      outbox: this.outbox,
      clock: services.clock,
      events: this.events,
    });
    this.evictor = new RecordEvictor(this, period =>
      fetchArchivedRecords(this, period),
    );
    this.schedulers = {
      records: new SyncScheduler(
        services,
        () => this.syncRecords(),
        status => this.events.emit('statusChanged', status),
      ),
      uploads: new SyncScheduler(services, () => uploadPendingMedia(this)),
      downloads: new SyncScheduler(services, () => this.refreshMediaCache()),
    };
    this.liveConnection = new LiveConnection(
      services,
      this.api,
      () => this.schedulers.records.requestRun(),
      status => this.events.emit('statusChanged', status),
    );
    this.events.on('itemsQueued', () => this.requestSync());
    this.events.on('mediaQueued', () => this.schedulers.uploads.requestRun());
    this.events.on('mediaUploaded', () => this.schedulers.records.requestRun());
    this.events.on('recordsPulled', () =>
      this.schedulers.downloads.requestRun(),
    );
  }

  /** Resolves once records and uploads have been attempted. Downloads continue in the background. */
  async requestSync() {
    const {records, uploads} = this.schedulers;
    await Promise.all([records.requestRun(), uploads.requestRun()]);
    await records.waitUntilIdle();
  }

  /** Pushes, then pulls. The pull comes first if the cursor is invalidated, or if it may make resent items needless. */
  async syncRecords() {
    if (!this.outbox.listPendingItems().some(item => item.resend)) {
      try {
        await pushOutbox(this);
      } catch (error) {
        if (!isCursorError(error)) {
          throw error;
        }
      }
    }
    do {
      await pullChanges(this);
    } while (await pushOutbox(this));
    await this.evictor.evictOldRecords();
  }

  async refreshMediaCache() {
    await evictMediaDaily(this);
    await this.downloader.downloadOfflineFiles();
  }

  startSync() {
    Object.values(this.schedulers).forEach(scheduler => scheduler.start());
    this.liveConnection.start();
  }

  stopSync() {
    Object.values(this.schedulers).forEach(scheduler => scheduler.stop());
    this.liveConnection.stop();
    this.events.all.clear();
  }

  /** Ends the session and deletes everything that the phone stores for the user. */
  async deleteData() {
    this.stopSync();
    await this.api.endSession();
    await this.writer.runExclusive(async () => {
      await this.store.clear();
      await this.database.deleteDatabase();
      await this.media.deleteDirectory();
    });
  }
}
