import {createUnexpectedResponseError} from '@api/request';
import {toIsoString} from '@domain/calendar';
import {buildSyncValueStatement, readSyncValue} from '@storage/syncValues';

const PAGE_TIMEOUT_MS = 90_000;

function listServerCopies(page) {
  return Object.entries(page.changes).flatMap(([entity, changes]) => [
    ...changes.records.map(record => ({entity, id: record.id, record})),
    ...changes.deletedIds.map(id => ({entity, id, record: null})),
  ]);
}

/**
 * Starts a full pull. The rows stay until it ends, so that the app remains usable
 * if coverage is lost halfway.
 */
function restartPull({database, writer}) {
  return writer.runExclusive(() =>
    database.executeBatch([
      ['UPDATE records SET is_stale = 1'],
      buildSyncValueStatement('cursor', ''),
    ]),
  );
}

async function fetchPage(workspace) {
  const since = (await readSyncValue(workspace.database, 'cursor')) ?? '';
  let page;
  try {
    page = await workspace.api.sendRequest('GET', '/sync', {
      params: {query: {since}},
      timeoutMs: PAGE_TIMEOUT_MS,
    });
  } catch (error) {
    if (error.status !== 410 || !since) {
      throw error;
    }
    await restartPull(workspace);
    return fetchPage(workspace);
  }
  if (typeof page?.cursor !== 'string' || !page.changes) {
    throw createUnexpectedResponseError(200);
  }
  return page;
}

/** Removes the server copies that a full pull did not confirm, and records the time. */
function finishPull({database, writer, services}) {
  return writer.runExclusive(async () => {
    const staleRows = await database.queryRows(
      'SELECT entity, id FROM records WHERE is_stale = 1',
    );
    const syncedAt = toIsoString(services.clock.now());
    await writer.writeRows(
      staleRows.map(({entity, id}) => ({entity, id, record: null})),
      {statements: [buildSyncValueStatement('lastSyncedAt', syncedAt)]},
    );
  });
}

/**
 * Pulls pages until the phone is up to date. Each page commits together with its cursor.
 *
 * @param {import('./Workspace').Workspace} workspace
 */
export async function pullChanges(workspace) {
  const {writer, events} = workspace;
  let pulledCount = 0;
  let page;
  do {
    page = await fetchPage(workspace);
    const serverCopies = listServerCopies(page);
    const statements = [buildSyncValueStatement('cursor', page.cursor)];
    await writer.runExclusive(() =>
      writer.writeRows(serverCopies, {statements}),
    );
    pulledCount += serverCopies.length;
    events.emit('statusChanged', {pulledCount});
  } while (page.hasMore);
  await finishPull(workspace);
  if (pulledCount > 0) {
    events.emit('recordsPulled');
  }
}
