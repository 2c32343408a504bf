import {toIsoString} from '@domain/calendar';
import {listAcceptedWrites} from '@storage/acceptedWrites';
import {getRecordKey} from '@storage/Outbox';
import {readSyncValue} from '@storage/syncValues';
import {listStrings} from '../references';
import {ENTITY_RULES, isOwnRecord} from './entityRules';
import {holdItem} from './heldItems';
import {listResentItems} from './resentItems';

const SELECT_COPIES_IN_INTERVAL = `
  SELECT entity, server_data, json_extract(server_data, '$.version') AS version
  FROM records WHERE version > ? AND version < ? ORDER BY version`;

async function listLostCopies({database}, lostVersions) {
  const rowLists = await Promise.all(
    lostVersions.map(({after, before}) =>
      database.queryRows(SELECT_COPIES_IN_INTERVAL, [after, before]),
    ),
  );
  return rowLists
    .flat()
    .map(row => ({entity: row.entity, record: JSON.parse(row.server_data)}));
}

/** Leaves out the deletes of records that someone has since saved again. */
async function listEffectiveWrites({database, reader}) {
  const writes = await listAcceptedWrites(database);
  const undeletedRecords = await Promise.all(
    writes.map(
      ({entity, id, deletedRecord}) =>
        deletedRecord && reader.getServerRecord(entity, id),
    ),
  );
  return writes.filter((_write, index) => !undeletedRecords[index]);
}

/** Replaces the items that an interrupted attempt stored. */
async function prependResentItems(outbox, items) {
  const getVersionKey = item => `${getRecordKey(item)}/${item.payload.version}`;
  const versionKeys = new Set(items.map(getVersionKey));
  await outbox.removeItems(
    outbox
      .listItems()
      .filter(item => item.resend && versionKeys.has(getVersionKey(item))),
  );
  await outbox.prependItems(items);
}

/**
 * Holds the writes that need another phone to send their record back first: an edit that would
 * make this user its author, and a delete that would leave no tombstone.
 */
function holdItemsForAuthors(outbox, lostCopies, user) {
  const items = outbox.listPendingItems();
  const lostRecordsById = new Map(
    lostCopies.map(({record}) => [record.id, record]),
  );
  const resentIds = new Set(
    items.filter(item => item.resend).map(item => item.payload.id),
  );
  const needsAuthor = ({entity, op, payload: {id}}) =>
    (op === 'delete' && !resentIds.has(id)) ||
    (ENTITY_RULES[entity].isSenderAuthor &&
      lostRecordsById.get(id).userId !== user.id);
  return outbox.storeItems(
    items
      .filter(item => lostRecordsById.has(item.payload.id) && needsAuthor(item))
      .map(holdItem),
  );
}

/** A file on someone else's record is left to its uploader, who could not read it after this user's upload. */
async function requeueMedia({media, outbox}, user) {
  const items = outbox.listItems();
  const ownItems = items.filter(
    ({entity, payload, resend}) => resend && isOwnRecord(entity, payload, user),
  );
  const strings = new Set(listStrings(items));
  const ownStrings = new Set(listStrings(ownItems));
  const files = await media.listFiles();
  await media.markUnsent(
    files
      .filter(({key, isOwn}) => (isOwn ? strings : ownStrings).has(key))
      .map(file => file.key),
  );
}

/**
 * Queues the work that a restored server has lost, ahead of the unsent work that builds on it.
 * It runs before a pull overwrites any row or the cursor, so after a crash it runs again.
 *
 * @param {import('../Workspace').Workspace} workspace
 * @param {import('./resentItems').Restore['lostVersions']} lostVersions
 */
export function queueLostWork(workspace, lostVersions) {
  const {database, events, outbox, reader, services, writer} = workspace;
  return writer.runExclusive(async () => {
    const user = await reader.getRecord('user', workspace.userId);
    const lostCopies = await listLostCopies(workspace, lostVersions);
    const items = listResentItems({
      user,
      lostVersions,
      lostCopies,
      writes: await listEffectiveWrites(workspace),
      lastSyncedAt:
        (await readSyncValue(database, 'lastSyncedAt')) ??
        toIsoString(services.clock.now()),
    });
    await prependResentItems(outbox, items);
    await holdItemsForAuthors(outbox, lostCopies, user);
    await requeueMedia(workspace, user);
    await writer.refreshRows(outbox.listItems());
    events.emit('mediaQueued');
  });
}
