import path from 'node:path';
import {BUILD_DIRECTORY} from '@dev/support/goServer';
import {test as base, expect} from '../support/fixtures';
import {listViolations, waitUntilIdle} from './support/audit';
import {recordCapturedRoute} from './support/capturedRoutes';
import {
  bindSeed,
  createSeedTemplate,
  startSeededServer,
} from './support/seededServer';

export const test = base.extend({
  seedTemplate: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const template = await createSeedTemplate();
      await provide(template);
      await template.removeTemplate();
    },
    {scope: 'worker'},
  ],

  /** A server for this test alone, which holds the sample firm. */
  server: async ({server: {previewUrl}, seedTemplate}, provide) => {
    const {server, stopSeededServer} = await startSeededServer(
      seedTemplate,
      previewUrl,
    );
    await provide(server);
    await stopSeededServer();
  },

  /** The sample firm of `dev/seed`. */
  seed: ({seedTemplate, server}, provide) =>
    provide(bindSeed(seedTemplate, server)),
});

function getProjectOptions() {
  return {savesFiles: true, fontScale: 1, ...test.info().project.use};
}

function getOutputPath(fileName) {
  return path.join(
    BUILD_DIRECTORY,
    'screenshots',
    test.info().project.name,
    fileName,
  );
}

/** Prints the HTML of a report to `build/screenshots/<project>/<name>.pdf`. */
export async function captureReport(phone, name, html) {
  if (!getProjectOptions().savesFiles) {
    return;
  }
  const page = await phone.page.context().newPage();
  await page.setContent(html);
  await page.pdf({path: getOutputPath(`${name}.pdf`), preferCSSPageSize: true});
  await page.close();
}

/** The current scheme comes first, because each change renders the whole app again. */
async function listColorSchemes(page) {
  const isDark = await page.evaluate(
    () => matchMedia('(prefers-color-scheme: dark)').matches,
  );
  return isDark ? ['dark', 'light'] : ['light', 'dark'];
}

/**
 * Audits the screen in light and dark, and saves `build/screenshots/<project>/<name>-<light|dark>.png`.
 * Toasts are hidden unless `showsToast`. The project's font scale applies only meanwhile, because
 * with large text a virtualized list may not render the row that a test taps next.
 */
export async function captureScreen(phone, name, {showsToast} = {}) {
  const {page} = phone;
  const {savesFiles, fontScale} = getProjectOptions();
  await phone.setDeviceState({fontScale});
  for (const [index, colorScheme] of (await listColorSchemes(page)).entries()) {
    await page.emulateMedia({colorScheme});
    await waitUntilIdle(phone);
    if (savesFiles) {
      await page.screenshot({
        path: getOutputPath(`${name}-${colorScheme}.png`),
        style: showsToast ? '' : '[role="status"] {display: none}',
      });
    }
    const violations = await listViolations(phone, {isContrastOnly: index > 0});
    expect.soft(violations, `${name}-${colorScheme}`).toEqual([]);
  }
  await recordCapturedRoute(page);
  await phone.setDeviceState({fontScale: 1});
}
