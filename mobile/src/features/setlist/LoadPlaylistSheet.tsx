import { useCanEditPlaylists, useLoadPlaylist, usePlaylists } from '@versicle/core/playlists';
import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, EmptyState, type SheetState } from '../../ui';
import { PlaylistRow } from '../library/PlaylistRow';
import { LoadModeSheet } from './LoadModeSheet';

export function LoadPlaylistSheet({ sheet }: { sheet: SheetState<void> }): ReactElement {
  const { t } = useTranslation('playlists');
  const playlists = usePlaylists();
  const canEdit = useCanEditPlaylists();
  const loader = useLoadPlaylist();
  return (
    <>
      <BottomSheet title={t('load')} isVisible={sheet.isVisible} onClose={sheet.close}>
        {playlists.length === 0 && (
          <EmptyState
            icon={ListMusic}
            title={t('playlistCount', { count: 0 })}
            message={t(canEdit ? 'nothingToLoad' : 'ownerOnly')}
          />
        )}
        {playlists.map(playlist => (
          <PlaylistRow
            key={playlist.id}
            playlist={playlist}
            isDisabled={playlist.items.length === 0}
            onPress={() => {
              sheet.close();
              loader.loadPlaylist(playlist);
            }}
          />
        ))}
      </BottomSheet>
      <LoadModeSheet loader={loader} />
    </>
  );
}
