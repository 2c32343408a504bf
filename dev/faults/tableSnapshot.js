// Each function changes all tables in one statement, so foreign keys need no order.

/**
 * @param {import('pg').Pool} pool
 * @returns {Promise<Record<string, string | null>>} The rows of each table as JSON, or null if it is empty.
 */
export async function readTables(pool) {
  const {rows: tables} = await pool.query(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const columns = tables.map(
    ({name}) =>
      `(SELECT json_agg(stored)::text FROM ${name} stored) AS ${name}`,
  );
  return (await pool.query(`SELECT ${columns}`)).rows[0];
}

/** Replaces the rows of every table with a result of `readTables`. It is far cheaper than `pg_restore`. */
export async function replaceTables(pool, snapshot) {
  const deletes = Object.keys(snapshot).map(
    name => `emptied_${name} AS (DELETE FROM ${name})`,
  );
  const filledTables = Object.entries(snapshot).filter(([, rows]) => rows);
  const inserts = filledTables.map(
    ([name], index) =>
      `filled_${name} AS (INSERT INTO ${name} OVERRIDING SYSTEM VALUE
       SELECT * FROM json_populate_recordset(NULL::${name}, $${index + 1}))`,
  );
  await pool.query(`WITH ${deletes} SELECT`);
  await pool.query(
    `WITH ${inserts} SELECT`,
    filledTables.map(([, rows]) => rows),
  );
}
