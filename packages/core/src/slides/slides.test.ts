import { describe, expect, test } from 'vitest';
import cases from '../../../../server/internal/slides/testdata/cases.json';
import type { Song } from '../api';
import { createArrangement, createSection } from '../songs';
import { buildTextSlide } from '../testing/recordBuilders';
import {
  buildMove,
  buildSongSlides,
  buildTextSlides,
  findAdjacentPosition,
  remapSlideIndex,
  resolveSlideIndex,
  splitSlides,
} from '.';

function buildCaseSlides(song: { order: string[]; texts: Record<string, string | undefined> }) {
  const sections = Object.entries(song.texts).map(([id, text]) => createSection({ id, text }));
  const arrangement = createArrangement({ sectionIds: song.order });
  return buildSongSlides({ sections, arrangements: [arrangement] }, arrangement.id);
}

describe('splitSlides', () => {
  test.each(cases.split)('$name', ({ text, expected }) => {
    expect(splitSlides(text)).toEqual(expected);
  });
});

describe('buildSongSlides', () => {
  test.each(cases.expand)('$name', ({ song, arrangementId, expected }) => {
    const structure = song as Pick<Song, 'sections' | 'arrangements'>;
    expect(buildSongSlides(structure, arrangementId)).toMatchObject(expected);
  });
});

describe('findAdjacentPosition', () => {
  test.each(cases.adjacent)('$name', ({ items, position, direction, expected }) => {
    expect(findAdjacentPosition(items, position, direction as 1 | -1)).toEqual(expected);
  });
});

describe('resolveSlideIndex', () => {
  test.each(cases.resolve)('$name', ({ song, move, expected }) => {
    expect(resolveSlideIndex(buildCaseSlides(song), move)).toBe(expected);
  });
});

describe('remapSlideIndex', () => {
  test.each(cases.remap)('$name', ({ before, after, slideIndex, expected }) => {
    expect(remapSlideIndex(buildCaseSlides(before), buildCaseSlides(after), slideIndex)).toBe(
      expected,
    );
  });
});

describe('buildMove', () => {
  test('anchors a move to the occurrence of its section', () => {
    const slides = buildCaseSlides({ order: ['c', 'c'], texts: { c: 'A\n\nB' } });
    expect(buildMove(slides, { itemId: 'a', slideIndex: 2 })).toEqual({
      itemId: 'a',
      slideIndex: 2,
      sectionId: 'c',
      occurrenceIndex: 1,
      sectionSlideIndex: 0,
    });
  });

  test('omits the anchor for a text slide', () => {
    const position = { itemId: 'a', slideIndex: 1 };
    expect(buildMove(buildTextSlides(buildTextSlide()), position)).toEqual(position);
  });
});
