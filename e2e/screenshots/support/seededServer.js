import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createStaticMiddleware} from '@dev/preview/staticFiles';
import {seedCompany} from '@dev/seed';
import {TEST_PASSWORD} from '@dev/support/accounts';
import {ApiSession} from '@dev/support/ApiSession';
import {startServer} from '@dev/support/goServer';
import {startMailListener} from '@dev/support/mailListener';
import {
  copyDatabase,
  createTemporaryDatabase,
  dropDatabase,
} from '@dev/support/postgres';
import {getOsloDate} from '@domain/calendar';
import {createEmailDomain} from '../../support/fixtures';

/** Logs in before its first request, since most tests use only its `user`. */
class LazyApiSession extends ApiSession {
  constructor(apiUrl, user) {
    super(apiUrl);
    this.user = user;
  }

  async sendRequest(...requestArguments) {
    this.login ??= ApiSession.logIn(
      this.apiUrl,
      this.user.email,
      TEST_PASSWORD,
    );
    this.accessToken = (await this.login).accessToken;
    return super.sendRequest(...requestArguments);
  }
}

/** Seeds the sample firm into a database of its own, which is quicker to copy than to seed again. */
export async function createSeedTemplate() {
  const databaseUrl = await createTemporaryDatabase();
  const environment = {
    ...(await startMailListener(() => {})),
    DATABASE_URL: databaseUrl,
    LISTEN_ADDRESS: '127.0.0.1:0',
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'feltvern-media-')),
  };
  const {apiUrl, stopServer} = await startServer(environment);
  const seed = await seedCompany({
    server: {apiUrl, databaseUrl},
    emailDomain: createEmailDomain(),
    today: getOsloDate(Date.now()),
  }).finally(stopServer);

  async function removeTemplate() {
    await dropDatabase(databaseUrl);
    await rm(environment.MEDIA_DIRECTORY, {recursive: true});
  }
  return {environment, seed, removeTemplate};
}

/** Starts a server on a copy of `template`, and a preview for it that takes its bundle from `sharedPreviewUrl`. */
export async function startSeededServer(template, sharedPreviewUrl) {
  const databaseUrl = await copyDatabase(template.environment.DATABASE_URL);
  const previewServer = createServer().listen(0, '127.0.0.1');
  await once(previewServer, 'listening');
  const previewUrl = `http://127.0.0.1:${previewServer.address().port}`;
  const {apiUrl, stopServer} = await startServer({
    ...template.environment,
    DATABASE_URL: databaseUrl,
    CORS_ORIGINS: previewUrl,
  });
  previewServer.on(
    'request',
    createStaticMiddleware(apiUrl).use((request, response) =>
      response.writeHead(307, {Location: sharedPreviewUrl + request.url}).end(),
    ),
  );

  async function stopSeededServer() {
    previewServer.close();
    await stopServer('SIGKILL');
    await dropDatabase(databaseUrl);
  }
  return {server: {apiUrl, databaseUrl, previewUrl}, stopSeededServer};
}

/** Returns the seed of `template` with its people's sessions on `server`. */
export function bindSeed({seed}, server) {
  const people = Object.entries(seed.people).map(([key, {user}]) => [
    key,
    new LazyApiSession(server.apiUrl, user),
  ]);
  return {...seed, server, people: Object.fromEntries(people)};
}
