import { expect, test } from 'vitest';
import { findBundleFaults } from './bundle';

const sourcePaths = [
  'mobile/index.js',
  'node_modules/react/index.js',
  'node_modules/react-native/index.js',
];

test('accepts a bundle of app code with one React and one React Native', () => {
  expect(findBundleFaults(sourcePaths)).toEqual([]);
});

test.each(['dev/fakePush.ts', 'packages/core/src/testing/index.ts'])(
  'rejects a bundle with %s',
  path => {
    expect(findBundleFaults([...sourcePaths, path])).toEqual([
      `contains development source ${path}`,
    ]);
  },
);

test('rejects a second copy of React Native', () => {
  expect(findBundleFaults([...sourcePaths, 'tv/node_modules/react-native/index.js'])).toEqual([
    'contains 2 copies of react-native',
  ]);
});
