/** The statements at index N move the database from `user_version` N to N + 1. Only append. */
export const MIGRATIONS = [
  [
    `CREATE TABLE records (
      entity TEXT NOT NULL,
      id TEXT NOT NULL,
      server_data TEXT,
      local_data TEXT,
      sync_state TEXT NOT NULL,
      is_deleted INTEGER NOT NULL,
      is_stale INTEGER NOT NULL,
      sort_key TEXT NOT NULL,
      user_id TEXT,
      project_id TEXT,
      parent_id TEXT,
      source_id TEXT,
      assignee_id TEXT,
      status TEXT,
      kind TEXT,
      amount REAL,
      search_text TEXT,
      offline_key TEXT,
      PRIMARY KEY (entity, id)
    )`,
    'CREATE INDEX records_by_sort_key ON records (entity, sort_key, id)',
    ...[
      'user_id',
      'project_id',
      'parent_id',
      'source_id',
      'assignee_id',
      'status',
      'kind',
    ].map(
      column =>
        `CREATE INDEX records_by_${column} ON records (entity, ${column}, sort_key, id)
         WHERE ${column} IS NOT NULL`,
    ),
    `CREATE INDEX records_by_user_status ON records (entity, user_id, status, sort_key, id)
     WHERE user_id IS NOT NULL`,
    `CREATE INDEX records_by_parent_kind ON records (entity, parent_id, kind, sort_key, id)
     WHERE parent_id IS NOT NULL`,
    `CREATE INDEX records_by_parent_status ON records (entity, parent_id, status, sort_key, id)
     WHERE parent_id IS NOT NULL`,
    `CREATE INDEX records_with_amount_by_parent ON records (entity, parent_id, status, id)
     WHERE parent_id IS NOT NULL AND amount <> 0`,
    "CREATE INDEX records_unsynced ON records (entity, id) WHERE sync_state <> 'synced'",
    'CREATE INDEX records_stale ON records (entity, id) WHERE is_stale = 1',
    `CREATE INDEX records_by_offline_key ON records (offline_key, user_id, sort_key)
     WHERE offline_key IS NOT NULL`,
    `CREATE TABLE media_files (
      key TEXT PRIMARY KEY,
      size_bytes INTEGER NOT NULL,
      is_uploaded INTEGER NOT NULL,
      used_at INTEGER NOT NULL
    )`,
    'CREATE INDEX media_files_unsent ON media_files (key) WHERE is_uploaded = 0',
    'CREATE TABLE sync_values (name TEXT PRIMARY KEY, value TEXT NOT NULL)',
    'CREATE TABLE notices (id TEXT PRIMARY KEY, data TEXT NOT NULL)',
  ],
];

/**
 * Applies each pending migration in its own transaction.
 *
 * @param {import('../services').Database} database
 */
export async function applyMigrations(database, migrations = MIGRATIONS) {
  const [{user_version: appliedCount}] = await database.queryRows(
    'PRAGMA user_version',
  );
  for (let index = appliedCount; index < migrations.length; index++) {
    await database.executeBatch([
      ...migrations[index].map(sql => [sql]),
      [`PRAGMA user_version = ${index + 1}`],
    ]);
  }
}
