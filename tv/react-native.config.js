module.exports = {
  dependencies: {
    // The library has no tvOS pod; src/platform/storage.ios.ts replaces it there.
    '@react-native-async-storage/async-storage': { platforms: { ios: null } },
  },
};
