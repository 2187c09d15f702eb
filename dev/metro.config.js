const path = require('path');
const {mergeConfig} = require('@react-native/metro-config');
const nativeConfig = require('../metro.config');

const resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );

module.exports = mergeConfig(nativeConfig, {
  watchFolders: [path.resolve(__dirname, '..')],
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    assetExts: [...nativeConfig.resolver.assetExts, 'wasm'],
    resolveRequest,
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  transformer: {assetRegistryPath: 'react-native-web/asset-registry'},
});
