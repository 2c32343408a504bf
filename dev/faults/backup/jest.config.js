module.exports = {
  rootDir: '../../..',
  roots: [__dirname],
  testMatch: ['**/*.spec.js'],
  testTimeout: 300_000,
};
