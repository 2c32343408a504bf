import {appendFile, readFile} from 'node:fs/promises';
import path from 'node:path';
import {test} from '@playwright/test';

// Playwright empties the output directory before each run.
function getLogPath() {
  return path.join(test.info().project.outputDir, 'captured-routes.txt');
}

/** React Navigation keeps the name of the focused route in the title of the page. */
export async function recordCapturedRoute(page) {
  await appendFile(getLogPath(), `${await page.title()}\n`);
}

export async function listCapturedRoutes() {
  return (await readFile(getLogPath(), 'utf8')).split('\n');
}
