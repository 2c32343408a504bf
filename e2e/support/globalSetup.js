import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createStaticMiddleware} from '@dev/preview/staticFiles';
import {buildServer, startServer} from '@dev/support/goServer';
import {startMailListener} from '@dev/support/mailListener';
import {createTemporaryDatabase, dropDatabase} from '@dev/support/postgres';
import {buildPreviewBundle} from '@dev/support/previewBundle';

/** Starts the Go server on a temporary database, and serves a production build of the preview. */
export default async function startEnvironment() {
  buildServer();
  const bundle = await buildPreviewBundle('dev/preview/index.js');
  const databaseUrl = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'feltvern-media-'));
  const previewServer = createServer().listen(0, '127.0.0.1');
  await once(previewServer, 'listening');
  const previewUrl = `http://127.0.0.1:${previewServer.address().port}`;
  const mailMessages = [];
  const {apiUrl, stopServer} = await startServer({
    ...(await startMailListener(message => mailMessages.push(message))),
    DATABASE_URL: databaseUrl,
    LISTEN_ADDRESS: '127.0.0.1:0',
    CORS_ORIGINS: previewUrl,
    MEDIA_DIRECTORY: mediaDirectory,
  });
  previewServer.on(
    'request',
    createStaticMiddleware(apiUrl)
      .use('/dev/preview/index.bundle', (_request, response) =>
        response.end(bundle),
      )
      .use('/mail.json', (_request, response) =>
        response.end(JSON.stringify(mailMessages)),
      ),
  );
  process.env.E2E_SERVER = JSON.stringify({apiUrl, databaseUrl, previewUrl});

  return async function stopEnvironment() {
    previewServer.close();
    await stopServer();
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, {recursive: true});
  };
}
