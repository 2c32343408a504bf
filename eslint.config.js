const js = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');
const alias = require('./aliases.config');
const componentsConfig = require('./eslint.components.config');
const hermesConfig = require('./eslint.hermes.config');

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'providers'];

/** Forbids the non-test files of `files` to import `layers`, `device` or `dev`. */
function forbidLayers(files, layers, packages = []) {
  const layerNames = [...layers, 'device', 'dev'].join('|');
  return {
    files,
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: packages,
          patterns: [
            {
              regex: `^(@|(\\.\\./)+)(${layerNames})/`,
              message:
                'Imports point one way: screens, redux, sync, storage and api, domain.',
            },
          ],
        },
      ],
    },
  };
}

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', 'server/', '**/*.d.ts']},
  js.configs.recommended,
  ...reactNativeConfig,
  {
    languageOptions: {
      globals: {
        crypto: 'readonly',
        globalThis: 'readonly',
        TextEncoder: 'readonly',
      },
    },
    rules: {
      'no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    files: ['dev/**', 'e2e/**', '*.config.js', '**/*.test.js'],
    languageOptions: {globals: {...globals.node, ...globals.browser}},
  },
  {
    plugins: {import: importPlugin},
    settings: {
      'import/resolver': {
        'babel-module': {alias, extensions: ['.js', '.android.js', '.ios.js']},
      },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/named': 'error',
      'import/no-duplicates': 'error',
      // The resolver does not read the exports of a package.json, so it checks project paths only.
      'import/no-unresolved': [
        'error',
        {ignore: [`^(?!\\.|(${Object.keys(alias).join('|')})/)`]},
      ],
    },
  },
  hermesConfig,
  componentsConfig,
  forbidLayers(['App.js', 'src/**'], []),
  forbidLayers(['src/components/**', 'src/hooks/**'], ['screens']),
  forbidLayers(['src/redux/**', 'src/reports/**'], UI_LAYERS),
  forbidLayers(['src/sync/**'], [...UI_LAYERS, 'redux']),
  forbidLayers(
    ['src/storage/**', 'src/api/**'],
    [...UI_LAYERS, 'redux', 'sync'],
  ),
  forbidLayers(
    ['src/domain/**'],
    [...UI_LAYERS, 'redux', 'sync', 'storage', 'api'],
    ['react', 'react-native'],
  ),
];
