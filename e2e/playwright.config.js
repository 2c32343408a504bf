import {defineConfig} from '@playwright/test';
import which from 'which';

// The headless shell comes first: the full browser also renders a toolbar for each phone.
const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);

if (!executablePath) {
  throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
}

export default defineConfig({
  testMatch: '**/*.spec.js',
  globalSetup: require.resolve('./support/globalSetup'),
  outputDir: `${__dirname}/../build/test-results`,
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    // Not Oslo, so that any use of the phone's time zone fails a test.
    timezoneId: 'America/Los_Angeles',
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
    launchOptions: {executablePath, args: ['--disable-gpu', '--disable-quic']},
  },
});
