const alias = require('./aliases.config');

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
