import {getRecordIndex} from './indexes';

const REPLACE_ROW = `INSERT OR REPLACE INTO records (
  entity, id, server_data, local_data, sync_state, is_deleted, is_stale, sort_key, user_id,
  project_id, parent_id, source_id, assignee_id, status, kind, amount, search_text, offline_key
) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`;

/**
 * The server's last known state of one record.
 *
 * @typedef {object} ServerCopy
 * @property {string} entity
 * @property {string} id
 * @property {object | null} record Null if the server has none that the user may read.
 * @property {boolean} [isStale] Set until a full pull confirms the record.
 */

function getSyncState(latestItem) {
  if (!latestItem) {
    return 'synced';
  }
  return latestItem.lastError ? 'failed' : 'pending';
}

/**
 * Returns the statement that stores a record's row. The displayed record is the payload of
 * the record's latest outbox item, or the server copy if there is none.
 *
 * @param {ServerCopy} serverCopy
 * @param {import('./Outbox').OutboxItem} [latestItem]
 * @returns {import('../services').Statement}
 */
export function buildRowStatement({entity, id, record, isStale}, latestItem) {
  const displayed = latestItem?.payload ?? record;
  if (!displayed) {
    return ['DELETE FROM records WHERE entity = ? AND id = ?', [entity, id]];
  }
  const index = getRecordIndex(entity, displayed);
  const parameters = [
    entity,
    id,
    record && JSON.stringify(record),
    latestItem && JSON.stringify(latestItem.payload),
    getSyncState(latestItem),
    latestItem?.op === 'delete' ? 1 : 0,
    isStale ? 1 : 0,
    index.sortKey ?? '',
    index.userId,
    index.projectId,
    index.parentId,
    index.sourceId,
    index.assigneeId,
    index.status,
    index.kind,
    index.amount,
    index.searchText,
    index.offlineKey || null,
  ];
  return [REPLACE_ROW, parameters.map(value => value ?? null)];
}

/**
 * @param {import('../services').Database} database
 * @returns {Promise<ServerCopy>}
 */
export async function readServerCopy(database, entity, id) {
  const [row] = await database.queryRows(
    'SELECT server_data, is_stale FROM records WHERE entity = ? AND id = ?',
    [entity, id],
  );
  const record = row?.server_data ? JSON.parse(row.server_data) : null;
  return {entity, id, record, isStale: Boolean(row?.is_stale)};
}
