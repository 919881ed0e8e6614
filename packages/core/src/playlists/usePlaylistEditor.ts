import { useMemo } from 'react';
import type { Playlist, SetlistItem } from '../api';
import { recordSelectors, saveRecord } from '../records';
import {
  createItem,
  renumberItems,
  resolveEntries,
  selectLibraryRecords,
  sortItems,
} from '../setlist';
import { useItemListFeedback, type ItemList } from '../setlistEditor';
import { moveElement } from '../songs';
import { useAppSelector, useAppStore } from '../store';

export interface PlaylistEditor extends ItemList {
  playlist: Playlist;
}

/** Returns null if there is no playlist with `playlistId`. */
export function usePlaylistEditor(playlistId = ''): PlaylistEditor | null {
  const { checkItemCount, offerUndo } = useItemListFeedback();
  const { dispatch, getState } = useAppStore();
  const library = useAppSelector(selectLibraryRecords);
  const playlist = useAppSelector(state => recordSelectors.playlists.selectById(state, playlistId));
  const entries = useMemo(
    () => resolveEntries(sortItems(playlist?.items ?? []), library),
    [playlist, library],
  );
  if (!playlist) {
    return null;
  }

  // Reads the store, because Undo can run after later edits.
  function editItems(edit: (items: SetlistItem[]) => SetlistItem[]): void {
    const stored = recordSelectors.playlists.selectById(getState(), playlistId);
    if (!stored) {
      return;
    }
    dispatch(
      saveRecord('playlists', { ...stored, items: renumberItems(edit(sortItems(stored.items))) }),
    );
  }

  return {
    playlist,
    entries,
    addItems(templates) {
      if (!checkItemCount(playlist.items.length + templates.length)) {
        return false;
      }
      editItems(items => [...items, ...templates.map(template => createItem(template, null))]);
      return true;
    },
    moveItem(itemId, toIndex) {
      editItems(items => {
        const fromIndex = items.findIndex(item => item.id === itemId);
        return fromIndex === -1 ? items : moveElement(items, fromIndex, toIndex);
      });
    },
    updateItem(updatedItem) {
      editItems(items => items.map(item => (item.id === updatedItem.id ? updatedItem : item)));
    },
    removeEntry(entry) {
      const index = entries.indexOf(entry);
      editItems(items => items.filter(item => item.id !== entry.item.id));
      offerUndo(entry, () =>
        editItems(items => [...items.slice(0, index), entry.item, ...items.slice(index)]),
      );
    },
  };
}
