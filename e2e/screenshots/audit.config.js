import {defineConfig} from '@playwright/test';
import baseConfig from '../playwright.config';
import {NARROW_PROJECT} from './playwright.config';

// The audit of every screen that `npm test` runs: one language, and no files.
export default defineConfig(baseConfig, {
  projects: [
    {...NARROW_PROJECT, use: {...NARROW_PROJECT.use, savesFiles: false}},
    {
      name: 'coverage',
      testMatch: '**/*.coverage.js',
      dependencies: [NARROW_PROJECT.name],
    },
  ],
});
