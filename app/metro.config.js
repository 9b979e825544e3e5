const path = require('path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// core/ and the hoisted node_modules lie in the folder above.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '..')],
});
