import {
  useCanEditPlaylists,
  useLoadPlaylist,
  usePlaylists,
  type PlaylistLoader,
} from '@versicle/core/playlists';
import { ListMusic } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, EmptyState, IconTile, Stack } from '../../ui';
import { PlaylistRow } from './PlaylistRow';

export function LoadPlaylistDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('playlists');
  const playlists = usePlaylists();
  const canEdit = useCanEditPlaylists();
  const loader = useLoadPlaylist(onClose);
  return (
    <Dialog title={t('load')} onClose={onClose}>
      <Stack gap="sm">
        {playlists.length === 0 && (
          <EmptyState
            illustration={<IconTile icon={ListMusic} />}
            title={t('playlistCount', { count: 0 })}
            message={t(canEdit ? 'nothingToLoad' : 'ownerOnly')}
          />
        )}
        {playlists.map(playlist => (
          <PlaylistRow
            key={playlist.id}
            playlist={playlist}
            onClick={playlist.items.length > 0 ? () => loader.loadPlaylist(playlist) : undefined}
          />
        ))}
      </Stack>
      <LoadModeDialog loader={loader} />
    </Dialog>
  );
}

/** Asks whether a playlist is appended to the setlist or replaces it. */
export function LoadModeDialog({ loader }: { loader: PlaylistLoader }): ReactElement | null {
  if (!loader.isChoosingMode) {
    return null;
  }
  return (
    <Dialog title={loader.modeTitle} onClose={loader.dismissModes}>
      <Stack gap="sm">
        {loader.modeActions.map(action => (
          <Button
            key={action.id}
            size="large"
            onClick={() => {
              loader.dismissModes();
              action.onSelect();
            }}
          >
            {action.label}
          </Button>
        ))}
      </Stack>
    </Dialog>
  );
}
