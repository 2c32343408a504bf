import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import http from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setTimeout as waitForTimeout} from 'node:timers/promises';
import pg from 'pg';
import {startServer} from '../support/goServer';
import {createTemporaryDatabase, dropDatabase} from '../support/postgres';

const SELECT_LOCK_WAITERS = `
  SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
  WHERE datname = current_database() AND relation = 'mutation_results'::regclass AND NOT granted`;

/** @typedef {{method?: string, path: string, headers?: object, body?: Buffer | string}} PlainRequest */
/** @typedef {{status: number, contentType: string, body: Buffer}} PlainResponse */

/** The Go server with a database and a media directory of its own. */
export class TestServer {
  static async create() {
    const server = new TestServer(
      await createTemporaryDatabase(),
      await mkdtemp(path.join(tmpdir(), 'feltvern-media-')),
    );
    await server.startProcess();
    return server;
  }

  constructor(databaseUrl, mediaDirectory) {
    this.databaseUrl = databaseUrl;
    this.mediaDirectory = mediaDirectory;
    this.pool = new pg.Pool({connectionString: databaseUrl});
    // Dropping the database ends the connections that the pool is still closing.
    this.pool.on('error', () => {});
  }

  async startProcess() {
    const {apiUrl, stopServer} = await startServer({
      DATABASE_URL: this.databaseUrl,
      LISTEN_ADDRESS: '127.0.0.1:0',
      MEDIA_DIRECTORY: this.mediaDirectory,
      // PostgreSQL itself is never killed, so a commit need not wait for the disk.
      PGOPTIONS: '-c synchronous_commit=off',
    });
    this.apiUrl = apiUrl;
    this.stopProcess = stopServer;
  }

  /**
   * @param {PlainRequest} request
   * @returns {Promise<PlainResponse>}
   */
  async sendRequest({path: urlPath, body, ...options}) {
    const request = http.request(this.apiUrl + urlPath, options).end(body);
    const [response] = await once(request, 'response');
    return {
      status: response.statusCode,
      contentType: response.headers['content-type'],
      body: Buffer.concat(await response.toArray()),
    };
  }

  async postJson(urlPath, body) {
    const response = await this.sendRequest({
      method: 'POST',
      path: urlPath,
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    });
    return JSON.parse(response.body);
  }

  /**
   * Sends a push, kills the server inside its transaction, and starts it again. A table lock stops
   * the transaction after it has written the records and before it stores their results.
   *
   * @returns {Promise<boolean>} False if the push was answered without writing, and nothing was killed.
   */
  async killDuringPush(request) {
    const client = await this.pool.connect();
    await client.query('BEGIN; LOCK mutation_results IN SHARE MODE');
    let isAnswered = false;
    this.sendRequest(request)
      .catch(() => {})
      .then(() => {
        isAnswered = true;
      });
    let isBlocked = false;
    while (!isAnswered && !isBlocked) {
      await waitForTimeout(5);
      isBlocked = (await client.query(SELECT_LOCK_WAITERS)).rowCount > 0;
    }
    if (isBlocked) {
      await this.stopProcess('SIGKILL');
    }
    await client.query('ROLLBACK');
    client.release();
    if (isBlocked) {
      await this.startProcess();
    }
    return isBlocked;
  }

  async dispose() {
    await this.stopProcess();
    await this.pool.end();
    await dropDatabase(this.databaseUrl);
    await rm(this.mediaDirectory, {recursive: true});
  }
}
