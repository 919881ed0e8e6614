const { configure } = require('@testing-library/react-native');
const { Dimensions } = require('react-native');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10_000 });

// The preset's window is 750 points wide at font scale 2, which selects the tablet layout.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
