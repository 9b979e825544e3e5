/* The app's own configuration, for release bundles that tests run against a backend of theirs. */
const path = require('path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const projectRoot = path.resolve(__dirname, '..');

module.exports = mergeConfig(require('../metro.config'), {
  projectRoot,
  transformer: {
    // Takes any backendUrl.
    getTransformOptions: getDefaultConfig(projectRoot).transformer.getTransformOptions,
    // The default is a full path, which would give each clone a cache of its own.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});
