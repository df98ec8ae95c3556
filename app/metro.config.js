const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // domain/ and the hoisted node_modules/ are outside this workspace.
  watchFolders: [path.resolve(__dirname, '..')],
});
