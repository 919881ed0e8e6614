// @vitest-environment jsdom
import { act } from '@testing-library/react';
import { describe, expect, test, vi } from 'vitest';
import { selectSetlistItems } from '../setlist';
import { renderWithSetlist } from '../setlistEditor/testing/renderWithSetlist';
import { buildPlaylist, buildSetlistItem } from '../testing';
import { useLoadPlaylist, usePlaylistEditor, useSetlistActions } from '.';

const playlist = buildPlaylist({
  items: [
    buildSetlistItem({ refId: 'Unplanned', position: 1, keyOverride: 'E' }),
    buildSetlistItem({ refId: 'A', position: 2 }),
  ],
});

describe('useLoadPlaylist', () => {
  async function loadPlaylist(mode: string) {
    const context = renderWithSetlist(() => useLoadPlaylist());
    act(() => context.result.current.loadPlaylist(playlist));
    await act(
      async () => void context.result.current.modeActions.find(({ id }) => id === mode)!.onSelect(),
    );
    return context;
  }

  test('appends the playlist to the setlist', async () => {
    expect((await loadPlaylist('append')).getSetlistTitles()).toEqual([
      'A',
      'B',
      'C',
      'Unplanned',
      'A',
    ]);
  });

  test('replaces the setlist with the playlist’s items and their keys', async () => {
    const { answerConfirmation, store } = await loadPlaylist('replace');
    await answerConfirmation(true);
    expect(selectSetlistItems(store.getState())).toMatchObject([
      { refId: 'Unplanned', keyOverride: 'E' },
      { refId: 'A' },
    ]);
  });

  test('keeps the setlist when replacing is not confirmed', async () => {
    const { answerConfirmation, getSetlistTitles } = await loadPlaylist('replace');
    await answerConfirmation(false);
    expect(getSetlistTitles()).toEqual(['A', 'B', 'C']);
  });
});

describe('usePlaylistEditor', () => {
  test('keeps a later addition when a removal is undone', () => {
    const { result, pressUndo } = renderWithSetlist(() => usePlaylistEditor(playlist.id)!, {
      records: { playlists: [playlist] },
    });
    act(() => result.current.removeEntry(result.current.entries[0]!));
    act(() => result.current.addItems([{ kind: 'song', refId: 'C' }]));
    pressUndo();
    expect(result.current.entries.map(entry => entry.title)).toEqual(['Unplanned', 'A', 'C']);
  });
});

describe('useSetlistActions', () => {
  test('does not offer a volunteer to save a playlist', () => {
    const { result } = renderWithSetlist(() => useSetlistActions(vi.fn()), { role: 'volunteer' });
    expect(result.current.map(action => action.label)).toEqual(['Clear setlist']);
  });
});
