/** Packages that publish ES modules or JSX, which Babel must compile for Jest. */
const untranspiledPackages = [
  '(lucide-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiledPackages.join('|')})/)`],
  // The first test of a file also compiles the modules that React Native loads lazily.
  testTimeout: 120_000,
};
