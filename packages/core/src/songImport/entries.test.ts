import { expect, test } from 'vitest';
import { readDocuments } from '../songFormats';
import { createDocument } from '../songFormats/testing/songFiles';
import { createSection, createSong, englishSectionTypeNames } from '../songs';
import { collectEntries } from './entries';

const lyrics = 'Abide with me\nFast falls the eventide';
const librarySong = createSong({
  title: 'Abide with Me',
  ccliNumber: '43190',
  sections: [createSection({ text: lyrics })],
});

function collectTexts(texts, isCancelled = () => false) {
  const documents = texts.map((text, index) => createDocument(`${index}.txt`, text));
  return collectEntries(readDocuments(documents, expect.unreachable), {
    librarySongs: [librarySong],
    defaults: { typeNames: englishSectionTypeNames, arrangementName: 'Default', language: 'en' },
    onProgress: () => {},
    isCancelled,
  });
}

test.each([
  ['the same CCLI number', 'Title: Eventide\nCCLI: 43190\n\nOther words'],
  ['the same title and words', `ABIDE WITH ME! (Live)\n\n${lyrics}`],
])('a song with %s is an unselected duplicate', async (_, text) => {
  expect(await collectTexts([text])).toMatchObject([
    { duplicateSource: 'library', isSelected: false },
  ]);
});

test('another song with the same title is not a duplicate', async () => {
  expect(await collectTexts(['Abide with Me\n\nStay close\nThrough every storm'])).toMatchObject([
    { duplicateSource: null, isSelected: true },
  ]);
});

test('only the second copy in a batch is a duplicate', async () => {
  expect(await collectTexts(['Holy\n\nOne\nTwo', 'Holy\n\nOne\nTwo'])).toMatchObject([
    { fileName: '1.txt', duplicateSource: 'batch' },
    { fileName: '0.txt', duplicateSource: null },
  ]);
});

test('a song that the server would refuse as too large is a failure', async () => {
  expect(await collectTexts([`${lyrics}\n`.repeat(3000)])).toMatchObject([
    { errorCode: 'song_too_large' },
  ]);
});

test('cancelling stops before the next file', async () => {
  expect(await collectTexts([lyrics, lyrics, lyrics], () => true)).toHaveLength(1);
});
