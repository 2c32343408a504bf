// The commands of docs/backup.md.
import {execFileSync} from 'node:child_process';
import {cp, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {runServerCommand} from '../../support/goServer';
import {createDatabaseIfMissing, dropDatabase} from '../../support/postgres';

/**
 * Backs up a running server, and resolves to the directory of the backup.
 *
 * @param {import('../TestServer').TestServer} server
 */
export async function createBackup({databaseUrl, mediaDirectory}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'feltvern-backup-'));
  execFileSync('pg_dump', [
    '--format=custom',
    `--file=${directory}/feltvern.dump`,
    databaseUrl,
  ]);
  await cp(mediaDirectory, `${directory}/media`, {recursive: true});
  return directory;
}

/**
 * Destroys the server's data, restores the backup in `directory`, and deletes the backup.
 *
 * @param {import('../TestServer').TestServer} server
 */
export async function restoreBackup(server, directory) {
  const {databaseUrl, mediaDirectory} = server;
  await server.stopProcess();
  await dropDatabase(databaseUrl);
  await rm(mediaDirectory, {recursive: true});

  await createDatabaseIfMissing(databaseUrl);
  execFileSync('pg_restore', [
    '--single-transaction',
    '--no-owner',
    `--dbname=${databaseUrl}`,
    `${directory}/feltvern.dump`,
  ]);
  await cp(`${directory}/media`, mediaDirectory, {recursive: true});
  runServerCommand(databaseUrl, ['invalidate-cursors']);
  await server.startProcess();
  await rm(directory, {recursive: true});
}
