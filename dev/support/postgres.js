import {randomUUID} from 'node:crypto';
import pg from 'pg';

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs one statement on its own connection and returns the rows. */
export async function runSql(databaseUrl, sql, parameters) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} ` +
        `(${error.message || error.code}). Start PostgreSQL, or set DATABASE_URL.`,
    );
  }
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const name = getDatabaseName(databaseUrl);
  const rows = await runSql(
    maintenanceUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rows.length === 0) {
    await runSql(
      maintenanceUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)}`,
    );
  }
}

function createTemporaryName() {
  return `feltvern_test_${randomUUID().slice(0, 8)}`;
}

/** Creates an empty database on the server at DATABASE_URL and returns its URL. */
export async function createTemporaryDatabase() {
  const name = createTemporaryName();
  const databaseUrl = replaceDatabaseName(process.env.DATABASE_URL, name);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

/** Copies a database that has no open connections, and returns the URL of the copy. */
export async function copyDatabase(databaseUrl) {
  const name = createTemporaryName();
  await runSql(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `CREATE DATABASE ${name} TEMPLATE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}`,
  );
  return replaceDatabaseName(databaseUrl, name);
}

export function dropDatabase(databaseUrl) {
  return runSql(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}
