import initSqlJs from 'sql.js';
import {listNotices} from '@storage/notices';
import {uploadPendingMedia} from '@sync/mediaUpload';
import {Workspace} from '@sync/Workspace';
import {createFakeServices} from '../fakes/createFakeServices';
import {openFakeDatabase} from '../fakes/database';
import {createDeviceState} from '../fakes/deviceState';
import {createMemoryDisk} from '../fakes/memoryDisk';
import {InjectedError, StorageFaults} from './StorageFaults';

/** What the app's three schedulers run. */
const TASKS = {
  records: workspace => workspace.syncRecords(),
  uploads: uploadPendingMedia,
  downloads: workspace => workspace.refreshMediaCache(),
};

/** The errors that an injected fault may cause. Any other fails the run. */
const EXPECTED_ERROR_CODES = [
  'role_changed',
  'server_error',
  'session_expired',
  'storage_failed',
  'unreachable',
];

function createFetch(sendRequest) {
  return async request => {
    const {pathname, search} = new URL(request.url);
    const {status, contentType, body} = await sendRequest({
      method: request.method,
      path: pathname + search,
      headers: Object.fromEntries(request.headers),
      body: request.body ? Buffer.from(await request.arrayBuffer()) : undefined,
    });
    return new Response(body, {status, headers: {'Content-Type': contentType}});
  };
}

/** The app's real storage and sync code, on storage that outlives a crash. */
export class SimulatedPhone {
  /**
   * @param {object} options
   * @param {(request: import('./TestServer').PlainRequest, phone: SimulatedPhone) => Promise<import('./TestServer').PlainResponse>} options.sendRequest
   */
  static async signIn({name, login, sendRequest, now, onFault}) {
    const phone = new SimulatedPhone(name, login.user.id, onFault);
    const {device} = phone;
    const sqlJs = await initSqlJs();
    phone.database = await openFakeDatabase({sqlJs, device}, name);
    // A journal file and file locks are slow in sql.js, and a crash never splits a call.
    await phone.database.queryRows('PRAGMA journal_mode = MEMORY');
    await phone.database.queryRows('PRAGMA locking_mode = EXCLUSIVE');
    phone.services = createFakeServices({
      device,
      disk: createMemoryDisk(),
      sqlJs,
      apiUrl: 'http://127.0.0.1',
      fetch: createFetch(request => sendRequest(request, phone)),
      now,
    });
    await phone.restartApp();
    await phone.workspace.api.storeTokens(login);
    await phone.workspace.syncRecords();
    return phone;
  }

  constructor(name, userId, onFault) {
    this.name = name;
    this.userId = userId;
    this.device = createDeviceState();
    this.storageFaults = new StorageFaults(onFault);
    this.appProcess = {isRunning: false};
  }

  /** Kills the app and starts it, again if it crashes while starting. */
  async restartApp() {
    this.appProcess.isRunning = false;
    while (!this.appProcess.isRunning) {
      const appProcess = {isRunning: true, runningTasks: new Set()};
      const wrapService = service =>
        this.storageFaults.wrapService(service, appProcess);
      const {fetch, files, keychain, openKeyValueStore} = this.services;
      const services = {
        ...this.services,
        ...wrapService({fetch}),
        files: wrapService(files),
        keychain: wrapService(keychain),
        openDatabase: async () => wrapService(this.database),
        openKeyValueStore: name => wrapService(openKeyValueStore(name)),
      };
      this.appProcess = appProcess;
      try {
        this.workspace = await Workspace.open(services, this.userId);
      } catch (error) {
        if (appProcess.isRunning) {
          throw error;
        }
      }
    }
  }

  /** @returns {Promise<'succeeded' | 'failed' | 'crashed'>} */
  async runOperation(operation) {
    const {appProcess} = this;
    let outcome = 'succeeded';
    try {
      await operation(this.workspace);
    } catch (error) {
      const isExpected =
        error instanceof InjectedError ||
        EXPECTED_ERROR_CODES.includes(error.code);
      if (!isExpected) {
        throw error;
      }
      outcome = 'failed';
    }
    return appProcess.isRunning ? outcome : 'crashed';
  }

  /** Like a scheduler, it never runs a task twice at once. */
  async runTask(name) {
    const {runningTasks} = this.appProcess;
    if (!runningTasks.has(name)) {
      runningTasks.add(name);
      await this.runOperation(TASKS[name]);
      runningTasks.delete(name);
    }
  }

  /** Sends and receives everything. It rejects on any error. */
  async syncFully() {
    const {workspace} = this;
    await TASKS.records(workspace);
    if (workspace.outbox.listPendingItems().length > 0) {
      await TASKS.uploads(workspace);
      await TASKS.records(workspace);
    }
  }

  /** Returns what the Sync screen lists: the latest outbox item of each record. */
  listLatestItems() {
    const items = this.workspace.outbox.listItems();
    return [...new Map(items.map(item => [item.payload.id, item])).values()];
  }

  listNotices() {
    return listNotices(this.database);
  }
}
