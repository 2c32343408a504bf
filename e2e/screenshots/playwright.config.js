import {defineConfig} from '@playwright/test';
import baseConfig from '../playwright.config';

function defineProject(name, use) {
  return {name, use, testMatch: '**/*.capture.js', timeout: 300_000};
}

/** The longest texts on the smallest screen. */
export const NARROW_PROJECT = defineProject('pl-320', {
  locale: 'pl-PL',
  viewport: {width: 320, height: 640},
});

export default defineConfig(baseConfig, {
  projects: [
    defineProject('en-390', {locale: 'en-GB'}),
    defineProject('nb-390', {locale: 'nb-NO'}),
    NARROW_PROJECT,
    defineProject('nb-390-large-text', {locale: 'nb-NO', fontScale: 2}),
  ],
});
