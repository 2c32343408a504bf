import {defineConfig} from '@playwright/test';
import baseConfig from '../playwright.config';

function defineProject(locale, width, height) {
  return {
    name: `${locale.split('-')[0]}-${width}`,
    use: {locale, viewport: {width, height}},
  };
}

export default defineConfig(baseConfig, {
  testMatch: '**/*.capture.js',
  timeout: 300_000,
  projects: [
    defineProject('en-GB', 390, 844),
    defineProject('nb-NO', 390, 844),
    defineProject('pl-PL', 320, 640),
  ],
});
