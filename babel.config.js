const {compilerOptions} = require('./jsconfig.json');

// Editors and Playwright read the import aliases from jsconfig.json, so they are declared there.
const alias = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([name, [directory]]) => [
    name.replace('/*', ''),
    directory.replace('/*', ''),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      exclude: fileName => fileName?.includes('node_modules'),
      plugins: [['module-resolver', {alias}]],
    },
    {
      include: fileName => fileName?.endsWith('apiUrl.js'),
      plugins: [['module:react-native-dotenv', {quiet: true}]],
    },
  ],
};
