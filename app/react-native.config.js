module.exports = {
  dependencies: {
    // Only iOS's tab bar is blurred, and the Android half would need JitPack.
    '@react-native-community/blur': {platforms: {android: null}},
  },
};
