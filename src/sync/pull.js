import {createUnexpectedResponseError} from '@api/request';
import {toIsoString} from '@domain/calendar';
import {buildSyncValueStatement, readSyncValue} from '@storage/syncValues';
import {queueLostWork} from './recovery/lostWork';
import {reconcileOutbox} from './recovery/reconciliation';
import {isCursorError} from './requestErrors';

const PAGE_TIMEOUT_MS = 90_000;

function listServerCopies(page) {
  return Object.entries(page.changes).flatMap(([entity, changes]) => [
    ...changes.records.map(record => ({entity, id: record.id, record})),
    ...changes.deletedIds.map(id => ({entity, id, record: null})),
  ]);
}

async function fetchPage({api}, since) {
  const page = await api.sendRequest('GET', '/sync', {
    params: {query: {since}},
    timeoutMs: PAGE_TIMEOUT_MS,
  });
  if (typeof page?.cursor !== 'string' || !page.changes) {
    throw createUnexpectedResponseError(200);
  }
  return page;
}

/** If the server refuses the cursor, the result is the first page of a full pull and has `isRestart`. */
async function fetchNextPage(workspace) {
  const since = (await readSyncValue(workspace.database, 'cursor')) ?? '';
  try {
    return await fetchPage(workspace, since);
  } catch (error) {
    if (!isCursorError(error)) {
      throw error;
    }
    const page = await fetchPage(workspace, '');
    if (error.code === 'cursor_invalidated') {
      await queueLostWork(workspace, page.lostVersions);
    }
    return {...page, isRestart: true};
  }
}

/**
 * Commits a page together with its cursor, and resolves to its number of changes. A full pull only
 * marks the old rows, so that the app remains usable if coverage is lost halfway.
 */
async function storePage(workspace, page) {
  const {writer} = workspace;
  const serverCopies = listServerCopies(page);
  const statements = [buildSyncValueStatement('cursor', page.cursor)];
  if (page.isRestart) {
    statements.push(['UPDATE records SET is_stale = 1']);
  }
  await reconcileOutbox(workspace, serverCopies);
  await writer.runExclusive(() => writer.writeRows(serverCopies, {statements}));
  return serverCopies.length;
}

/** Removes the server copies that a full pull did not confirm, and records the time. */
function finishPull({database, writer, services}) {
  return writer.runExclusive(async () => {
    await writer.repairRows();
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
 * Pulls pages until the phone is up to date.
 *
 * @param {import('./Workspace').Workspace} workspace
 */
export async function pullChanges(workspace) {
  const {events} = workspace;
  let pulledCount = 0;
  let page;
  do {
    page = await fetchNextPage(workspace);
    pulledCount += await storePage(workspace, page);
    events.emit('statusChanged', {pulledCount});
  } while (page.hasMore);
  await finishPull(workspace);
  if (pulledCount > 0) {
    events.emit('recordsPulled');
  }
}
