import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Song } from '../api';
import { buildSongSlides, remapSlideIndex } from '../slides';
import { buildSong } from '../testing/recordBuilders';
import {
  addArrangement,
  addSection,
  changeSectionType,
  createArrangement,
  createSection,
  moveSection,
  removeArrangement,
  removeSection,
  sectionTypes,
  setDefaultArrangement,
  updateArrangement,
  updateSection,
} from '.';

type Edit = (song: Song) => Song;

function pickId(records: { id: string }[], index: number) {
  return records[index % records.length]?.id ?? 'missing';
}

const indexArbitrary = fc.nat(8);
const editArbitrary = fc
  .record({
    index: indexArbitrary,
    otherIndex: indexArbitrary,
    indexes: fc.array(indexArbitrary),
    type: fc.constantFrom(...sectionTypes),
    text: fc.array(fc.constantFrom('A', 'B', 'C', 'D', '')).map(lines => lines.join('\n')),
  })
  .chain(({ index, otherIndex, indexes, type, text }) => {
    const pickSectionIds = (song: Song) => indexes.map(each => pickId(song.sections, each));
    return fc.constantFrom<Edit>(
      song => addSection(song, createSection({ type, text })),
      song => removeSection(song, pickId(song.sections, index)),
      song => updateSection(song, pickId(song.sections, index), { text }),
      song => changeSectionType(song, pickId(song.sections, index), type),
      song => moveSection(song, index, otherIndex),
      song => addArrangement(song, createArrangement({ sectionIds: pickSectionIds(song) })),
      song =>
        updateArrangement(song, pickId(song.arrangements, index), {
          sectionIds: pickSectionIds(song),
        }),
      song => removeArrangement(song, pickId(song.arrangements, index)),
      song => setDefaultArrangement(song, pickId(song.arrangements, index)),
    );
  });

function assertAfterEveryEdit(assertInvariant: (after: Song, before: Song) => void) {
  const property = fc.property(fc.array(editArbitrary, { maxLength: 25, size: 'max' }), edits => {
    let song = buildSong();
    for (const applyEdit of edits) {
      const editedSong = applyEdit(song);
      assertInvariant(editedSong, song);
      song = editedSong;
    }
  });
  fc.assert(property, { seed: 4, numRuns: 200 });
}

describe('any sequence of song edits', () => {
  test('leaves no dangling section reference', () => {
    assertAfterEveryEdit(song => {
      const references = song.arrangements.flatMap(arrangement => arrangement.sectionIds);
      expect(song.sections.map(section => section.id)).toEqual(expect.arrayContaining(references));
    });
  });

  test('leaves exactly one default arrangement', () => {
    assertAfterEveryEdit(song => {
      expect(song.arrangements.filter(arrangement => arrangement.isDefault)).toHaveLength(1);
    });
  });

  test('keeps the live slide index in range', () => {
    assertAfterEveryEdit((editedSong, song) => {
      const before = buildSongSlides(song, null);
      const after = buildSongSlides(editedSong, null);
      const indexes = before.map((_, index) => remapSlideIndex(before, after, index));
      expect(indexes.filter(index => index !== 0 && !after[index])).toEqual([]);
    });
  });

  test('keeps the live text while its section is unedited and still arranged', () => {
    assertAfterEveryEdit((editedSong, song) => {
      const before = buildSongSlides(song, null);
      const after = buildSongSlides(editedSong, null);
      const getText = ({ sections }: Song, id: string | null) =>
        sections.find(section => section.id === id)?.text;
      const changedSlides = before.filter(
        ({ sectionId, text }, index) =>
          getText(song, sectionId) === getText(editedSong, sectionId) &&
          after.some(slide => slide.sectionId === sectionId) &&
          after[remapSlideIndex(before, after, index)]?.text !== text,
      );
      expect(changedSlides).toEqual([]);
    });
  });
});
