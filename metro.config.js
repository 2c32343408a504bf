const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const dotenv = require('dotenv');

// The files that react-native-dotenv reads for a release bundle, highest priority first.
const ENV_FILE_NAMES = [
  '.env.production.local',
  '.env.local',
  '.env.production',
  '.env',
];

const defaultConfig = getDefaultConfig(__dirname);
const {parsed: fileVariables} = dotenv.config({
  path: ENV_FILE_NAMES.map(fileName => path.join(__dirname, fileName)),
  processEnv: {},
  quiet: true,
});
const apiUrl = process.env.API_URL || fileVariables.API_URL || '';

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines API_URL, so a cached transform is valid for one value only.
  cacheVersion: `API_URL=${apiUrl}`,
  transformer: {
    getTransformOptions(_entryFiles, {dev}) {
      if (!dev && !/^https:\/\/\S+$/.test(apiUrl)) {
        throw new Error(
          `API_URL is "${apiUrl}", expected an https:// address for a release build. Set it in .env or in the environment.`,
        );
      }
      return defaultConfig.transformer.getTransformOptions();
    },
  },
});
