/**
 * Returns an index that lists an entity's records with given values of `filterColumns` in sort order.
 * A statement that needs no more than `coveredColumns` of a row does not read the table.
 */
function buildFilterIndex(name, filterColumns, coveredColumns = []) {
  const columns = [
    ...filterColumns,
    'sort_key',
    'id',
    'is_deleted',
    ...coveredColumns,
  ];
  const conditions = filterColumns.map(column => `${column} IS NOT NULL`);
  return `CREATE INDEX records_by_${name} ON records (entity, ${columns}) WHERE ${conditions.join(' AND ')}`;
}

/** The statements at index N move the database from `user_version` N to N + 1. Only append. */
const MIGRATIONS = [
  [
    // Replacing a row gives it a new sequence. The JSON comes last, so that filters need not read past it.
    `CREATE TABLE records (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      entity TEXT NOT NULL,
      id TEXT NOT NULL,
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
      offline_key TEXT,
      search_text TEXT,
      local_data TEXT,
      server_data TEXT
    )`,
    'CREATE UNIQUE INDEX records_by_id ON records (entity, id)',
    'CREATE INDEX records_by_sort_key ON records (entity, sort_key, id)',
    buildFilterIndex('user_id', ['user_id'], ['amount']),
    buildFilterIndex('project_id', ['project_id']),
    buildFilterIndex('parent_id', ['parent_id'], ['amount']),
    buildFilterIndex('source_id', ['source_id']),
    buildFilterIndex('assignee_id', ['assignee_id']),
    buildFilterIndex('status', ['status'], ['search_text']),
    buildFilterIndex('kind', ['kind'], ['search_text']),
    buildFilterIndex('user_status', ['user_id', 'status']),
    buildFilterIndex('parent_kind', ['parent_id', 'kind']),
    buildFilterIndex('parent_status', ['parent_id', 'status']),
    buildFilterIndex('assignee_status', ['assignee_id', 'status']),
    buildFilterIndex('project_kind', ['project_id', 'kind']),
    buildFilterIndex('kind_status', ['kind', 'status']),
    `CREATE INDEX deviations_by_project_status ON records (project_id, status, sort_key, id)
     WHERE entity = 'deviation'`,
    `CREATE INDEX records_with_amount_by_parent ON records (entity, parent_id, status, id)
     WHERE parent_id IS NOT NULL AND amount <> 0`,
    "CREATE INDEX records_unsynced ON records (entity, id) WHERE sync_state <> 'synced'",
    'CREATE INDEX records_stale ON records (entity, id) WHERE is_stale = 1',
    'CREATE INDEX records_by_offline_key ON records (offline_key) WHERE offline_key IS NOT NULL',
    `CREATE INDEX records_with_offline_key ON records (sequence, offline_key, user_id, sort_key)
     WHERE offline_key IS NOT NULL`,
    `CREATE TABLE media_files (
      key TEXT PRIMARY KEY,
      size_bytes INTEGER NOT NULL,
      is_uploaded INTEGER NOT NULL,
      used_at INTEGER NOT NULL,
      is_own INTEGER NOT NULL DEFAULT 0
    )`,
    'CREATE INDEX media_files_unsent ON media_files (key) WHERE is_uploaded = 0',
    'CREATE TABLE sync_values (name TEXT PRIMARY KEY, value TEXT NOT NULL)',
    'CREATE TABLE notices (id TEXT PRIMARY KEY, data TEXT NOT NULL)',
    `CREATE TABLE accepted_writes (
      entity TEXT NOT NULL,
      id TEXT NOT NULL,
      accepted_at INTEGER NOT NULL,
      data TEXT NOT NULL,
      PRIMARY KEY (entity, id)
    )`,
    'CREATE INDEX accepted_writes_by_time ON accepted_writes (accepted_at)',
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
