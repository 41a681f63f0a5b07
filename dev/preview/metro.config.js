const {mergeConfig} = require('@react-native/metro-config');

const phoneConfig = require('../../metro.config');

// The preview's only mapping is its renderer. Its entry point passes in every fake.
const resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );

module.exports = mergeConfig(phoneConfig, {
  reporter: {update: () => {}},
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  serializer: {getPolyfills: () => [], getModulesRunBeforeMainModule: () => []},
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});
