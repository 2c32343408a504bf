import path from 'node:path';
import {seedCompany} from '@dev/seed';
import {BUILD_DIRECTORY} from '@dev/support/goServer';
import {getOsloDate} from '@domain/calendar';
import {test as base, createEmailDomain} from '../support/fixtures';

const RENDER_DELAY_MS = 250;

export const test = base.extend({
  /** The sample firm of `dev/seed`. */
  seed: async ({server}, provide) =>
    provide(
      await seedCompany({
        server,
        emailDomain: createEmailDomain(),
        today: getOsloDate(Date.now()),
      }),
    ),
});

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
  const page = await phone.page.context().newPage();
  await page.setContent(html);
  await page.pdf({path: getOutputPath(`${name}.pdf`), preferCSSPageSize: true});
  await page.close();
}

/** Saves `build/screenshots/<project>/<name>-<light|dark>.png`. Toasts are hidden unless `showsToast`. */
export async function captureScreen({page}, name, {showsToast} = {}) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({colorScheme});
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({
      path: getOutputPath(`${name}-${colorScheme}.png`),
      style: showsToast ? '' : '[role="status"] {display: none}',
    });
  }
}
