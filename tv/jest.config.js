module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  // The hoisted preset maps this pattern to the phone's React Native.
  moduleNameMapper: { '^react-native($|/.*)': '<rootDir>/node_modules/react-native$1' },
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
  },
  transformIgnorePatterns: ['/node_modules/(?!(lucide-|@)?react-native)'],
  // The first test of a file also compiles the modules that React Native loads lazily.
  testTimeout: 120_000,
  fakeTimers: { enableGlobally: true },
};
