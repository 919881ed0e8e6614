import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import {
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_EXPANDED_BYTES,
  MAX_PDF_BYTES,
  MAX_SONG_FILE_BYTES,
} from './limits';
import { readDocuments } from './readDocuments';
import { buildProPresenter7, createDocument, encodeMessage } from './testing/songFiles';

const lyrics = strToU8('Abide with me\nFast falls the eventide');

/** Returns the first song's title, or the error code, of each file. */
async function readOutcomes(...documents) {
  const outcomes = [];
  for await (const { songs, error } of readDocuments(documents, async () => 'Chart\n\nOne\nTwo')) {
    outcomes.push(error?.code ?? songs[0].title);
  }
  return outcomes;
}

/** Overwrites a field of the archive's first central directory record. */
function patchDirectory(archive, fieldOffset, value) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(value, bytes.indexOf('PK\x01\x02') + fieldOffset);
  return bytes;
}
const COMPRESSION_METHOD_OFFSET = 10;
const ORIGINAL_SIZE_OFFSET = 24;

test('recognises a format by content, whatever the extension', async () => {
  expect(await readOutcomes(createDocument('song.txt', buildProPresenter7()))).toEqual([
    'Blessed Assurance',
  ]);
});

test('parses the text that the extractor returns for a PDF', async () => {
  expect(await readOutcomes(createDocument('song', '%PDF-1.7'))).toEqual(['Chart']);
});

test('continues after a file that cannot be opened', async () => {
  const missing = {
    name: 'a',
    sizeBytes: null,
    readBytes: () => Promise.reject(new Error('ENOENT')),
  };
  expect(await readOutcomes(missing, createDocument('Next.txt', lyrics))).toEqual([
    'unreadable_file',
    'Next',
  ]);
});

test('reads songs and bundles in an archive, and skips media and system files', async () => {
  const archive = zipSync({
    'Songs/Señor.txt': lyrics,
    '__MACOSX/._Señor.txt': lyrics,
    'song.proBundle': zipSync({
      'song.pro': buildProPresenter7(),
      'Media/sky.jpg': lyrics,
      data: lyrics,
    }),
  });
  expect(await readOutcomes(createDocument('library.zip', archive))).toEqual([
    'Señor',
    'Blessed Assurance',
  ]);
});

test('reads a ProPresenter playlist in service order', async () => {
  const items = ['Opening%20Hymn', 'Closing'].map(name => ({
    4: { 1: { 1: `file:///${name}.pro` } },
  }));
  const playlist = zipSync({
    'Closing.pro': buildProPresenter7({ title: 'Last' }),
    'Opening Hymn.pro': buildProPresenter7({ title: 'First' }),
    data: encodeMessage({ 3: { 12: { 1: { 13: { 1: items } } } } }),
  });
  expect(await readOutcomes(createDocument('Sunday.proplaylist', playlist))).toEqual([
    'First',
    'Last',
  ]);
});

test('continues after an archive entry that cannot be inflated', async () => {
  const archive = patchDirectory(
    zipSync({ 'a.txt': lyrics, 'Next.txt': lyrics }),
    COMPRESSION_METHOD_OFFSET,
    99,
  );
  expect(await readOutcomes(createDocument('library.zip', archive))).toEqual([
    'malformed_file',
    'Next',
  ]);
});

test.each([
  ['a file of zero bytes', 'empty_file', ''],
  ['only chords', 'no_lyrics', 'G C D\nEm C G'],
  ['a login page', 'web_page', '<!DOCTYPE html><html><body>Sign in</body></html>'],
  ['an image', 'unsupported_format', Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 1, 2, 3)],
  ['other XML', 'unsupported_format', '<?xml version="1.0"?><bible/>'],
  ['unclosed XML', 'malformed_file', '<song><lyrics>Abide'],
  ['a truncated presentation', 'malformed_file', buildProPresenter7().subarray(0, 500)],
  ['a truncated archive', 'malformed_file', zipSync({ 'a.txt': lyrics }).subarray(0, 40)],
  ['a Word document', 'office_document', zipSync({ '[Content_Types].xml': lyrics })],
  ['an archive of media', 'archive_without_songs', zipSync({ 'sky.jpg': lyrics })],
])('reports %s as %s', async (_, code, content) => {
  expect(await readOutcomes(createDocument('song', content))).toEqual([code]);
});

test.each([
  ['a song file above its limit', 'file_too_large', () => 'a\n'.repeat(MAX_SONG_FILE_BYTES)],
  ['a PDF above its limit', 'pdf_too_large', () => '%PDF-'.padEnd(MAX_PDF_BYTES + 1)],
  ['201 sections', 'song_too_large', () => 'One\nTwo\n\n'.repeat(201)],
  [
    'an XML entity declaration',
    'expansion_limit',
    () => '<!DOCTYPE song [<!ENTITY a "b">]><song>&a;</song>',
  ],
  [
    'archives nested four deep',
    'expansion_limit',
    () => [1, 2, 3, 4].reduce(content => zipSync({ content }), lyrics),
  ],
  [
    'an archive that expands past its limit',
    'expansion_limit',
    () =>
      patchDirectory(
        zipSync({ a: lyrics }, { level: 0 }),
        ORIGINAL_SIZE_OFFSET,
        MAX_EXPANDED_BYTES + 1,
      ),
  ],
  [
    'an entry that understates its size',
    'malformed_file',
    () => patchDirectory(zipSync({ a: new Uint8Array(5_000_000) }), ORIGINAL_SIZE_OFFSET, 10),
  ],
  [
    'an archive with too many entries',
    'expansion_limit',
    () => zipSync({ ...Array(MAX_ARCHIVE_ENTRY_COUNT + 1).fill(lyrics) }, { level: 0 }),
  ],
])('refuses %s with %s', async (_, code, buildContent) => {
  expect(await readOutcomes(createDocument('song', buildContent()))).toEqual([code]);
});

test('refuses an entry that is longer than its plausible declared size', async () => {
  const archive = patchDirectory(
    zipSync({ 'a.txt': lyrics, 'Next.txt': lyrics }),
    ORIGINAL_SIZE_OFFSET,
    lyrics.length - 9,
  );
  expect(await readOutcomes(createDocument('library.zip', archive))).toEqual([
    'malformed_file',
    'Next',
  ]);
});

test('inflates nothing more after an entry with a forged size', async () => {
  const archive = patchDirectory(
    zipSync({ 'a.txt': new Uint8Array(5_000_000), 'Next.txt': lyrics }),
    ORIGINAL_SIZE_OFFSET,
    20_000,
  );
  expect(await readOutcomes(createDocument('library.zip', archive))).toEqual([
    'malformed_file',
    'expansion_limit',
  ]);
});

test('refuses an oversized file without reading it', async () => {
  const video = { name: 'a.zip', sizeBytes: MAX_ARCHIVE_BYTES + 1, readBytes: expect.unreachable };
  expect(await readOutcomes(video)).toEqual(['file_too_large']);
});
