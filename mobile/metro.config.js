const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists dependencies to the workspace root. dev/ is not listed, so it cannot be bundled.
  watchFolders: ['../node_modules', '../packages'].map(directory =>
    path.resolve(__dirname, directory),
  ),
});
