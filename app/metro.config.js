const path = require('path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {backendUrl} = require('./app.json');

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  // core/ and the hoisted node_modules lie in the folder above.
  watchFolders: [path.resolve(__dirname, '..')],
  transformer: {
    // Gradle and Xcode both bundle through here, so this stops either one's release build.
    getTransformOptions: (entries, options, ...rest) => {
      if (!options.dev && !backendUrl.startsWith('https://')) {
        throw new Error('A release build needs an https:// address as backendUrl in app/app.json');
      }
      return defaults.transformer.getTransformOptions(entries, options, ...rest);
    },
  },
});
