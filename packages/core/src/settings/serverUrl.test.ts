import { expect, test } from 'vitest';
import { parseServerUrl } from './serverUrl';

test.each([
  ['lyrics.example.org', 'https://lyrics.example.org'],
  [' HTTP://192.168.1.20:8080/ ', 'http://192.168.1.20:8080'],
  ['https://lyrics.example.org/app/join#ABCD2345', 'https://lyrics.example.org'],
  ['http://[::1]:8080', 'http://[::1]:8080'],
])('parses %j as %s', (text, expectedUrl) => {
  expect(parseServerUrl(text)).toBe(expectedUrl);
});

test.each(['', 'my church', 'ftp://example.org', 'https://user@example.org'])(
  'rejects %j',
  text => {
    expect(parseServerUrl(text)).toBeNull();
  },
);
