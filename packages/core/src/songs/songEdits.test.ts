import { describe, expect, test } from 'vitest';
import type { Song } from '../api';
import { expandArrangement } from '../slides';
import {
  addArrangement,
  addSection,
  changeSectionType,
  createArrangement,
  createSection,
  createSong,
  moveSection,
  numberSections,
  removeArrangement,
  removeSection,
  updateSection,
} from '.';

function buildHymn(sectionIds = ['v1', 'c', 'v2']) {
  return createSong({
    sections: numberSections([
      createSection({ id: 'v1', type: 'verse' }),
      createSection({ id: 'c', type: 'chorus' }),
      createSection({ id: 'v2', type: 'verse' }),
    ]),
    arrangements: [createArrangement({ id: 'full', sectionIds, isDefault: true })],
  });
}

const getLabels = (song: Song) => song.sections.map(section => section.label);
const getOrder = (song: Song, arrangementId: string | null = null) =>
  expandArrangement(song, arrangementId).map(section => section.id);
const shortArrangement = createArrangement({ id: 'short', sectionIds: ['c'] });

describe('section labels', () => {
  test('numbers verses but not a single chorus', () => {
    expect(getLabels(buildHymn())).toEqual(['Verse 1', 'Chorus', 'Verse 2']);
  });

  test('numbers the choruses once there are two', () => {
    expect(getLabels(changeSectionType(buildHymn(), 'v2', 'chorus'))).toEqual([
      'Verse 1',
      'Chorus 1',
      'Chorus 2',
    ]);
  });

  test('renumbers after a deletion', () => {
    expect(getLabels(removeSection(buildHymn(), 'v1'))).toEqual(['Chorus', 'Verse 1']);
  });

  test('keeps a custom label when the type changes', () => {
    const song = updateSection(buildHymn(), 'c', { label: 'Refrain' });
    expect(getLabels(changeSectionType(song, 'c', 'tag'))).toContain('Refrain');
  });
});

describe('arrangements', () => {
  test('appends a new section to the default arrangement only', () => {
    const song = addSection(
      addArrangement(buildHymn(), shortArrangement),
      createSection({ id: 'v3' }),
    );
    expect(song.arrangements.map(({ sectionIds }) => sectionIds)).toEqual([
      ['v1', 'c', 'v2', 'v3'],
      ['c'],
    ]);
  });

  test('reorders a default arrangement that was in section order', () => {
    expect(getOrder(moveSection(buildHymn(), 1, 0))).toEqual(['c', 'v1', 'v2']);
  });

  test('keeps a customised arrangement when sections are reordered', () => {
    expect(getOrder(moveSection(buildHymn(['v1', 'c', 'v2', 'c']), 1, 0))).toEqual([
      'v1',
      'c',
      'v2',
      'c',
    ]);
  });

  test('promotes another arrangement when the default is deleted', () => {
    const song = removeArrangement(addArrangement(buildHymn(), shortArrangement), 'full');
    expect(song.arrangements).toMatchObject([{ id: 'short', isDefault: true }]);
  });
});
