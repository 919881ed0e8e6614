import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Playlist } from '../api';
import { useFeedback } from '../feedback';
import { createId, recordSelectors, saveRecord } from '../records';
import { filterByQuery } from '../search';
import { createItem, renumberItems, selectSetlistItems, type ItemTemplate } from '../setlist';
import { useAppSelector, useAppStore } from '../store';

/** Returns the playlists that match `query`, in name order. */
export function usePlaylists(query = ''): Playlist[] {
  const playlists = useAppSelector(recordSelectors.playlists.selectAll);
  return useMemo(
    () => filterByQuery(playlists, query, playlist => playlist.name).sort((first, second) => first.name.localeCompare(second.name)),
    [playlists, query],
  );
}

interface PlaylistCreation {
  createPlaylist: (name: string) => Playlist;
  saveSetlistAsPlaylist: (name: string) => void;
}

export function usePlaylistCreation(): PlaylistCreation {
  const { t } = useTranslation('playlists');
  const { showToast } = useFeedback();
  const store = useAppStore();

  function createPlaylist(name: string, templates: ItemTemplate[] = []): Playlist {
    const items = renumberItems(templates.map(template => createItem(template, null)));
    const playlist = { id: createId(), name, items };
    store.dispatch(saveRecord('playlists', playlist));
    return playlist;
  }

  return {
    createPlaylist,
    saveSetlistAsPlaylist(name) {
      createPlaylist(name, selectSetlistItems(store.getState()));
      showToast({ message: t('saved', { name }) });
    },
  };
}
