import { useMemo } from 'react';
import type { Playlist } from '../api';
import { recordSelectors } from '../records';
import { filterByQuery } from '../search';
import { selectIsVolunteer } from '../session';
import { useAppSelector } from '../store';

/** The server lets a volunteer load playlists, but not create, edit or delete them. */
export function useCanEditPlaylists(): boolean {
  return !useAppSelector(selectIsVolunteer);
}

/** Returns the playlists that match `query`, in name order. */
export function usePlaylists(query = ''): Playlist[] {
  const playlists = useAppSelector(recordSelectors.playlists.selectAll);
  return useMemo(
    () =>
      filterByQuery(playlists, query, playlist => playlist.name).sort((first, second) =>
        first.name.localeCompare(second.name),
      ),
    [playlists, query],
  );
}
