import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { englishSectionTypeNames } from '../songs';
import { buildSong } from '../testing';
import { buildLibraryArchive, formatBaseName } from './libraryArchive';

test('songs with the same title get separate files', async () => {
  const songs = [buildSong({ title: 'Holy' }), buildSong({ title: 'HOLY' })];
  const archive = await buildLibraryArchive(songs, englishSectionTypeNames);
  expect(Object.keys(unzipSync(archive))).toEqual(['Holy.xml', 'HOLY [2].xml']);
});

test.each([
  ['../Who/What?', 'Who What'],
  ['Señor, 主', 'Señor, 主'],
  ['CON', 'CON_'],
  ['???', '_'],
])('the title "%s" gives the file name "%s"', (title, expected) => {
  expect(formatBaseName(title)).toBe(expected);
});
