const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  '@reduxjs',
  'gifted-charts-core',
  'immer',
  'pbf',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')}))`],
  testTimeout: 120000,
};
