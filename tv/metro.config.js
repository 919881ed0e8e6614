const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

/** react-native-svg imports the asset registry, which must be the fork's copy too. */
const FORKED_MODULE = /^(react-native|@react-native\/assets-registry)($|\/)/;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // dev/ and mobile/ are not listed, so they cannot be bundled.
  watchFolders: [
    path.resolve(__dirname, '../node_modules'),
    path.resolve(__dirname, '../packages'),
  ],
  resolver: {
    // Hoisted libraries and shared packages would otherwise get the phone's React Native.
    resolveRequest(context, moduleName, platform) {
      const originModulePath = FORKED_MODULE.test(moduleName)
        ? path.join(__dirname, 'index.js')
        : context.originModulePath;
      return context.resolveRequest({ ...context, originModulePath }, moduleName, platform);
    },
  },
  serializer: {
    // The hoisted default names the phone's InitializeCore, which Metro would silently skip.
    getModulesRunBeforeMainModule: () => [
      require.resolve('react-native/Libraries/Core/InitializeCore'),
    ],
  },
});
