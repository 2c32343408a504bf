import {expect} from '@playwright/test';

// Beyond the range of Date, so every component that formats today's date throws.
const INVALID_CLOCK_OFFSET_MS = 1e17;

/** Causes a rendering error, waits for the restart screen and removes the cause. */
export async function causeRenderError(phone) {
  await phone.setDeviceState({clockOffsetMs: INVALID_CLOCK_OFFSET_MS});
  await expect(phone.getText(phone.t('recovery.title'))).toBeVisible();
  await phone.setDeviceState({clockOffsetMs: 0});
}
