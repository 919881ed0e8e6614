import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { englishSectionTypeNames, songSchema } from '../songs';
import { createLibrarySong } from './createLibrarySong';
import { readDocuments } from './readDocuments';
import {
  buildOpenLyrics,
  buildOpenSong,
  buildProPresenter7,
  buildProPresenterXml,
  createDocument,
} from './testing/songFiles';

const defaults = { typeNames: englishSectionTypeNames, arrangementName: 'Default', language: 'en' };
const parameters = { seed: 1847, numRuns: 100 };

const files = {
  'ProPresenter 4': buildProPresenterXml(4),
  'ProPresenter 6': buildProPresenterXml(6, { arrangements: [[0, 1, 1]] }),
  'ProPresenter 7': buildProPresenter7({ arrangements: [[0, 1, 1]] }),
  bundle: zipSync({ 'a.pro': buildProPresenter7(), 'b.txt': strToU8('One\nTwo') }),
  OpenLyrics: strToU8(
    buildOpenLyrics('<verse name="v1"><lines>Señor<br/>Two</lines></verse>', '<key>Eb</key>'),
  ),
  OpenSong: strToU8(buildOpenSong('[V]\n.G D\n1One|Two\n2Three||\n[C]\n Four')),
  ChordPro: strToU8('{t: Eventide}\n{key: F#m}\n{soc}\nA[G]bide\n{eoc}\n\nTwo\n{chorus}'),
  SongSelect: strToU8('Eventide\n\nVerse 1 (x2)\nG D\nSeñor\n\nCCLI Song # 43190\nLyte\n© 1847'),
  USR: strToU8('[File]\n[S A43190]\nTitle=Eventide\nFields=Verse 1\nWords=One/nTwo/n/t'),
};

/** A TypeError would be a parser's crash, which the reader reports like a damaged file. */
async function expectValidSongsOrFailure(bytes) {
  for await (const { songs, error } of readDocuments(
    [createDocument('song', bytes)],
    expect.unreachable,
  )) {
    expect(songs.length > 0).toBe(error === null);
    expect(error?.message ?? '').not.toMatch(/^TypeError|call stack/);
    for (const song of songs) {
      expect(songSchema.safeParse(createLibrarySong(song, defaults)).error).toBeUndefined();
    }
  }
}

describe.each(Object.entries(files))('%s gives valid songs or a failure', (_, bytes) => {
  const offset = fc.nat(bytes.length - 1);

  test('when truncated', async () => {
    await fc.assert(
      fc.asyncProperty(offset, length => expectValidSongsOrFailure(bytes.subarray(0, length))),
      parameters,
    );
  });

  test('when bytes are overwritten', async () => {
    const mutations = fc.array(fc.tuple(offset, fc.nat(255)), { minLength: 1, maxLength: 8 });
    await fc.assert(
      fc.asyncProperty(mutations, changes => {
        const mutated = Uint8Array.from(bytes);
        for (const [index, value] of changes) {
          mutated[index] = value;
        }
        return expectValidSongsOrFailure(mutated);
      }),
      parameters,
    );
  });
});
