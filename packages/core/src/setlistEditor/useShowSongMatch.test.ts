// @vitest-environment jsdom
import { act } from '@testing-library/react';
import { describe, expect, test } from 'vitest';
import { selectLivePosition } from '../live';
import { recordSelectors } from '../records';
import { createArrangement } from '../songs';
import { buildSong, type TestOperatorOptions } from '../testing';
import { selectLiveEntry } from './liveEntry';
import { renderWithSetlist } from './testing/renderWithSetlist';
import { useShowSongMatch } from './useShowSongMatch';

const CHORUS_LINE_INDEX = 4;

async function showChorus(
  songId: string,
  options: TestOperatorOptions = { liveUpdate: { itemId: 'item-A' } },
) {
  const { result, store, getSetlistTitles } = renderWithSetlist(useShowSongMatch, options);
  const song = recordSelectors.songs.selectById(store.getState(), songId)!;
  await act(async () => result.current({ song, lineIndex: CHORUS_LINE_INDEX }));
  const { title, slides } = selectLiveEntry(store.getState())!;
  const { label } = slides[selectLivePosition(store.getState())!.slideIndex]!;
  return { liveSlide: `${title}: ${label}`, titles: getSetlistTitles() };
}

describe('useShowSongMatch', () => {
  test('inserts the song after the live item and shows the matched slide', async () => {
    expect(await showChorus('Unplanned')).toEqual({
      liveSlide: 'Unplanned: Chorus',
      titles: ['A', 'Unplanned', 'B', 'C'],
    });
  });

  test.each([
    ['live', 'A'],
    ['next', 'B'],
  ])('reuses the %s item if it is that song', async (_description, songId) => {
    expect(await showChorus(songId)).toEqual({
      liveSlide: `${songId}: Chorus`,
      titles: ['A', 'B', 'C'],
    });
  });

  test('inserts the song first when offline with nothing live', async () => {
    expect(await showChorus('Unplanned', {})).toEqual({
      liveSlide: 'Unplanned: Chorus',
      titles: ['Unplanned', 'A', 'B', 'C'],
    });
  });

  test('shows a section that no arrangement contains', async () => {
    const song = buildSong();
    song.arrangements = [
      createArrangement({ isDefault: true, sectionIds: [song.sections[0]!.id] }),
    ];
    const { liveSlide } = await showChorus(song.id, {
      records: { songs: [song], setlistItems: [] },
    });
    expect(liveSlide).toBe('Blessed Assurance: Chorus');
  });
});
