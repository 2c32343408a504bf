import {readdirSync} from 'node:fs';
import path from 'node:path';
import {expect, test} from '@playwright/test';
import {PROJECT_DIRECTORY} from '@dev/support/goServer';
import {ROUTES} from '@navigation/routes';
import {listCapturedRoutes} from './support/capturedRoutes';

const SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src');

/** Returns the values of each `…ROUTES` constant in a routes.js, except the navigator of the tabs. */
function listScreenRoutes() {
  return readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(filePath => path.basename(filePath) === 'routes.js')
    .flatMap(filePath =>
      Object.entries(require(path.join(SOURCE_DIRECTORY, filePath))),
    )
    .filter(([exportName]) => exportName.endsWith('ROUTES'))
    .flatMap(([, routes]) => Object.values(routes))
    .filter(route => route !== ROUTES.tabs);
}

test('every route is captured', async () => {
  const capturedRoutes = await listCapturedRoutes();

  const missingRoutes = listScreenRoutes().filter(
    route => !capturedRoutes.includes(route),
  );

  expect(missingRoutes).toEqual([]);
});
