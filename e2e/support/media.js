import {expect} from '@playwright/test';
import {LANGUAGE_NAMES} from '@translations/i18n';

const STROKE_POINT_COUNT = 24;

/** Takes a photo with the last photo field on the screen, and waits for its thumbnail. */
export async function takePhoto(phone) {
  const thumbnails = phone.page.locator('img[src^="data:image/jpeg"]');
  const previousCount = await thumbnails.count();
  await phone.tapButton(phone.t('media.camera'));
  await expect(thumbnails).toHaveCount(previousCount + 1);
}

/** Draws on the open signature pad. */
export async function drawSignature({page}) {
  const pad = page.getByTestId('signature-pad');
  await pad.hover({position: {x: 60, y: 100}});
  const {x, y} = await pad.boundingBox();
  await page.mouse.down();
  for (let index = 1; index <= STROKE_POINT_COUNT; index++) {
    await page.mouse.move(
      x + 40 + index * 8 + 20 * Math.cos(index),
      y + 100 - (50 - index) * Math.sin(index),
    );
  }
  await page.mouse.up();
}

/**
 * Taps a button that opens the document picker or photo library, and picks `file`.
 *
 * @param {string | {name: string, mimeType: string, buffer: Buffer}} file
 */
export async function pickFile(phone, buttonName, file) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(buttonName);
  await (await fileChooser).setFiles(file);
}

/** Runs `share` and returns the `{fileName, mimeType, text}` that reaches the share sheet. */
export async function receiveSharedFile(phone, share) {
  const listSharedFiles = async () =>
    (await phone.getDeviceState()).sharedFiles;
  await phone.setDeviceState({sharedFiles: []});
  await share();
  await expect.poll(listSharedFiles).toHaveLength(1);
  return (await listSharedFiles())[0];
}

/** Taps a `ShareReportButton` and returns the HTML of the PDF, in the phone's language. */
export async function shareReport(
  phone,
  buttonName = phone.t('reports.share'),
) {
  const {text} = await receiveSharedFile(phone, async () => {
    await phone.tapButton(buttonName);
    if (phone.language !== 'nb') {
      await phone.tapButton(LANGUAGE_NAMES[phone.language]);
    }
  });
  return text;
}
