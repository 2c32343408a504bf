const UNTRANSPILED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-native',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.js'],
  testTimeout: 120_000,
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
};
