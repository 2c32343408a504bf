import initSqlJs from 'sql.js';
import {Workspace} from '@sync/Workspace';
import {createFakeServices} from '../fakes/createFakeServices';
import {createDeviceState} from '../fakes/deviceState';
import {InMemoryServer} from '../fakes/InMemoryServer';
import {createMemoryDisk} from '../fakes/memoryDisk';

/** Monday 4 May 2026, 07:00 in Oslo. */
export const START_TIME = '2026-05-04T05:00:00.000Z';

export const TEST_USER = {
  id: 'user-1',
  companyId: 'company-1',
  name: 'Kari Nordmann',
  role: 'worker',
  active: true,
  contractHoursPerDay: 7.5,
};

/**
 * Returns the app's storage and sync on fakes and an in-memory server, signed in and synced.
 * Its clock stands still, and it syncs only when the test calls `syncRecords`.
 * Assign `phone.fetch` to intercept its requests.
 */
export async function createTestPhone({
  server = new InMemoryServer(),
  user = TEST_USER,
} = {}) {
  const device = createDeviceState();
  const services = createFakeServices({
    device,
    disk: createMemoryDisk(),
    sqlJs: await initSqlJs(),
    apiUrl: 'http://127.0.0.1',
    fetch: request => phone.fetch(request),
    now: () => Date.parse(START_TIME),
  });
  const phone = {
    server,
    device,
    services,
    workspace: await Workspace.open(services, user.id),
    fetch: request => server.handleRequest(request),
    /** Runs a thunk that does not read the Redux state. */
    dispatch: thunk => thunk(phone.dispatch, undefined, phone),
    syncRecords: () => phone.workspace.syncRecords(),
    /** Syncs once with `fetch` in place of the server. */
    syncThrough(fetch) {
      const previousFetch = phone.fetch;
      phone.fetch = fetch;
      return phone.syncRecords().finally(() => {
        phone.fetch = previousFetch;
      });
    },
    getRecord: (entity, id) => phone.workspace.reader.getRecord(entity, id),
    listRecords: entity => phone.workspace.reader.listRecords({entity}),
    listOutboxItems: () => phone.workspace.outbox.listItems(),
    advanceClock: durationMs =>
      device.setState({
        clockOffsetMs: device.getState().clockOffsetMs + durationMs,
      }),
    async restartApp() {
      phone.workspace = await Workspace.open(services, user.id);
    },
  };
  await phone.workspace.api.storeTokens({
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
  });
  server.storeRecord('user', user);
  await phone.syncRecords();
  return phone;
}
