import { expect, test } from 'vitest';
import {
  buildPlaylist,
  buildSetlistItem,
  buildSong,
  buildTimer,
  createTestOperator,
  testRoom,
} from '../testing';
import { deleteRecord, recordSelectors, saveRecord } from '.';

const song = buildSong();
const item = buildSetlistItem({ roomId: testRoom.id, refId: song.id });
const playlist = buildPlaylist({ items: [buildSetlistItem({ refId: song.id })] });
const records = { songs: [song], setlistItems: [item], playlists: [playlist] };

test('shows a saved record before the server has it', () => {
  const { store } = createTestOperator({ records });

  store.dispatch(saveRecord('songs', { ...song, title: 'Edited' }));

  expect(recordSelectors.songs.selectById(store.getState(), song.id).title).toBe('Edited');
});

test.each([
  ['songs', song.id],
  ['rooms', testRoom.id],
])('a deletion from %s removes the dependent setlist items', (collection, recordId) => {
  const { store } = createTestOperator({ records });

  store.dispatch(deleteRecord(collection, recordId));

  expect(recordSelectors.setlistItems.selectAll(store.getState())).toEqual([]);
});

test('deleting a song removes it from playlists', () => {
  const { store } = createTestOperator({ records });

  store.dispatch(deleteRecord('songs', song.id));

  expect(recordSelectors.playlists.selectById(store.getState(), playlist.id).items).toEqual([]);
});

test('keeps the song list reference when another collection changes', () => {
  const { store } = createTestOperator({ records });
  store.dispatch(saveRecord('songs', buildSong()));
  const songs = recordSelectors.songs.selectAll(store.getState());

  store.dispatch(saveRecord('timers', buildTimer()));

  expect(recordSelectors.songs.selectAll(store.getState())).toBe(songs);
});
