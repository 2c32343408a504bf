const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {createStaticMiddleware} = require('./staticFiles');

module.exports = mergeConfig(
  getDefaultConfig(path.resolve(__dirname, '../..')),
  {
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          {...context, preferNativePlatform: false},
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    serializer: {
      getModulesRunBeforeMainModule: () => [],
      getPolyfills: () => [],
    },
    transformer: {
      assetRegistryPath: 'react-native-web/dist/cjs/modules/AssetRegistry',
    },
    server: {
      enhanceMiddleware: middleware =>
        createStaticMiddleware(process.env.PREVIEW_API_URL).use(middleware),
    },
  },
);
