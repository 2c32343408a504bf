/** @typedef {'cursor' | 'lastSyncedAt' | 'downloadedSequence' | 'evictionDate' | 'mediaEvictedOn'} SyncValueName */

/**
 * @param {import('../services').Database} database
 * @param {SyncValueName} name
 */
export async function readSyncValue(database, name) {
  const [row] = await database.queryRows(
    'SELECT value FROM sync_values WHERE name = ?',
    [name],
  );
  return row?.value ?? null;
}

/** @param {SyncValueName} name */
export function buildSyncValueStatement(name, value) {
  return ['INSERT OR REPLACE INTO sync_values VALUES (?, ?)', [name, value]];
}
