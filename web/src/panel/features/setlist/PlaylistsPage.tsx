import {
  useCanEditPlaylists,
  useCreatePlaylist,
  useLoadPlaylist,
  usePlaylists,
} from '@versicle/core/playlists';
import { ListMusic, Plus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { getPlaylistPath, paths } from '../../paths';
import { Button, EmptyState, IconTile, NameDialog, Page, RowList, SearchField } from '../../ui';
import { LoadModeDialog } from './LoadPlaylistDialog';
import { PlaylistRow } from './PlaylistRow';

export function PlaylistsPage(): ReactElement {
  const { t } = useTranslation(['playlists', 'library']);
  const navigate = useNavigate();
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const playlistCount = usePlaylists().length;
  const playlists = usePlaylists(query);
  const canEdit = useCanEditPlaylists();
  const createPlaylist = useCreatePlaylist();
  const loader = useLoadPlaylist(() => navigate(paths.live));

  function renderCreateButton(label: string): ReactElement | null {
    if (!canEdit) {
      return null;
    }
    return (
      <Button variant="primary" icon={Plus} onClick={() => setIsCreating(true)}>
        {label}
      </Button>
    );
  }

  return (
    <Page
      title={t('title')}
      subtitle={playlistCount > 0 && t('playlistCount', { count: playlistCount })}
      actions={renderCreateButton(t('new'))}
      hasFixedHeight
    >
      {playlistCount > 0 && (
        <SearchField
          label={t('library:searchNames')}
          value={query}
          onChange={event => setQuery(event.target.value)}
        />
      )}
      <RowList
        rows={playlists}
        query={query}
        getKey={playlist => playlist.id}
        renderRow={playlist => (
          <PlaylistRow
            playlist={playlist}
            onClick={() => navigate(getPlaylistPath(playlist.id))}
            trailing={
              <Button
                disabled={playlist.items.length === 0}
                onClick={() => loader.loadPlaylist(playlist)}
              >
                {t('loadIntoSetlist')}
              </Button>
            }
          />
        )}
        emptyState={
          <EmptyState
            illustration={<IconTile icon={ListMusic} />}
            title={t('playlistCount', { count: 0 })}
            message={t(canEdit ? 'emptyMessage' : 'ownerOnly')}
          >
            {renderCreateButton(t('create'))}
          </EmptyState>
        }
      />
      <LoadModeDialog loader={loader} />
      {isCreating && (
        <NameDialog
          prompt={{
            title: t('new'),
            onSubmit: name => navigate(getPlaylistPath(createPlaylist(name).id)),
          }}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Page>
  );
}
