import {splitIntoChunks} from '@utils/collections';
import {getRecordIndex} from './indexes';

const REPLACE_ROWS = `INSERT OR REPLACE INTO records (
  entity, id, server_data, local_data, sync_state, is_deleted, is_stale, sort_key, user_id,
  project_id, parent_id, source_id, assignee_id, status, kind, amount, search_text, offline_key
) VALUES`;
const ROW_PLACEHOLDERS =
  '(?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)';
const DELETE_ROW = 'DELETE FROM records WHERE entity = ? AND id = ?';

// op-sqlite compiles each statement of a batch, which takes longer than inserting one row.
const ROWS_PER_STATEMENT = 500;

/**
 * The server's last known state of one record.
 *
 * @typedef {object} ServerCopy
 * @property {string} entity
 * @property {string} id
 * @property {object | null} record Null if the server has none that the user may read.
 * @property {boolean} [isStale] Set until a full pull confirms the record.
 */

/**
 * The displayed record is the payload of the record's latest outbox item, or the server copy if
 * there is none.
 *
 * @typedef {ServerCopy & {latestItem?: import('./Outbox').OutboxItem}} RowContent
 */

/** @param {RowContent} row */
export function getDisplayedRecord({record, latestItem}) {
  return latestItem?.payload ?? record;
}

function getSyncState(latestItem) {
  if (!latestItem) {
    return 'synced';
  }
  return latestItem.lastError ? 'failed' : 'pending';
}

/** @param {RowContent} row */
function listColumnValues(row) {
  const {entity, id, record, isStale, latestItem} = row;
  const index = getRecordIndex(entity, getDisplayedRecord(row));
  const values = [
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
  return values.map(value => value ?? null);
}

/**
 * Returns the statements that store `rows`, and delete those without a displayed record.
 * Of several rows for one record, the last applies.
 *
 * @param {RowContent[]} rows
 * @returns {import('../services').Statement[]}
 */
export function buildRowStatements(rows) {
  const lastRows = [
    ...new Map(rows.map(row => [`${row.entity}/${row.id}`, row])).values(),
  ];
  const replacements = splitIntoChunks(
    lastRows.filter(getDisplayedRecord),
    ROWS_PER_STATEMENT,
  ).map(chunk => [
    `${REPLACE_ROWS} ${chunk.map(() => ROW_PLACEHOLDERS)}`,
    chunk.flatMap(listColumnValues),
  ]);
  const deletions = lastRows
    .filter(row => !getDisplayedRecord(row))
    .map(({entity, id}) => [DELETE_ROW, [entity, id]]);
  return [...replacements, ...deletions];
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
