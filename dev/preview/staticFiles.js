const path = require('node:path');
const connect = require('connect');
const serveStatic = require('serve-static');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const DIRECTORIES = [
  ['/', 'dev/preview/public'],
  ['/fonts', 'assets/fonts'],
  [
    '/fonts',
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  ],
  ['/sql.js', 'node_modules/sql.js/dist'],
];

/** Serves everything that the preview needs but its bundle. */
function createStaticMiddleware(apiUrl) {
  const middleware = connect().use('/settings.json', (_request, response) =>
    response.end(JSON.stringify({apiUrl})),
  );
  for (const [urlPath, directory] of DIRECTORIES) {
    middleware.use(
      urlPath,
      serveStatic(path.join(PROJECT_DIRECTORY, directory)),
    );
  }
  return middleware;
}

module.exports = {createStaticMiddleware};
