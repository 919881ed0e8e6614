// @vitest-environment jsdom
import { describe, expect, test } from 'vitest';
import { renderWithSetlist } from '../setlistEditor/testing/renderWithSetlist';
import { buildPlaylist, buildSetlistItem } from '../testing';
import { useDeleteContent } from './useDeleteContent';

function requestDeletion(options = {}) {
  const context = renderWithSetlist(useDeleteContent, options);
  void context.result.current!('song', 'B', 'B');
  return { ...context, message: context.feedback.getState().confirmation?.message };
}

describe('useDeleteContent', () => {
  test('names the setlists and playlists that lose the song', () => {
    const playlists = ['Easter', 'Harvest'].map(name =>
      buildPlaylist({ name, items: [buildSetlistItem({ refId: 'B' })] }),
    );
    expect(requestDeletion({ records: { playlists } }).message).toMatch(
      /setlist of Sunday AM.*2 playlists: Easter, Harvest/,
    );
  });

  test('warns that deleting the live song clears the screens', () => {
    expect(requestDeletion({ liveUpdate: { itemId: 'item-B' } }).message).toContain(
      'the screens will clear',
    );
  });

  test('removes the song from the setlist once confirmed', async () => {
    const { answerConfirmation, getSetlistTitles } = requestDeletion();
    await answerConfirmation(true);
    expect(getSetlistTitles()).toEqual(['A', 'C']);
  });

  test('is unavailable to a volunteer', () => {
    expect(renderWithSetlist(useDeleteContent, { role: 'volunteer' }).result.current).toBeNull();
  });
});
