import {
  useCanEditPlaylists,
  useLoadPlaylist,
  usePlaylistActions,
  usePlaylistEditor,
  type PlaylistEditor,
} from '@versicle/core/playlists';
import type { NamePrompt } from '@versicle/core/songEditor';
import { ListMusic, Plus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate, useParams } from 'react-router';
import { paths } from '../../paths';
import { Button, EmptyState, IconTile, NameDialog, OverflowMenu, Page } from '../../ui';
import { MissingRecordPage } from '../library/MissingRecordPage';
import { AddItemsDialog } from './AddItemsDialog';
import { EntryRow } from './EntryRow';
import { LoadModeDialog } from './LoadPlaylistDialog';
import { SortableItemList } from './SortableItemList';

export function PlaylistPage(): ReactElement {
  const editor = usePlaylistEditor(useParams().playlistId);
  return editor ? <PlaylistDetails editor={editor} /> : <MissingRecordPage />;
}

function PlaylistDetails({ editor }: { editor: PlaylistEditor }): ReactElement {
  const { t } = useTranslation(['playlists', 'setlist']);
  const navigate = useNavigate();
  const { playlist, entries } = editor;
  const [isAdding, setIsAdding] = useState(false);
  const [namePrompt, setNamePrompt] = useState<NamePrompt | null>(null);
  const actions = usePlaylistActions(playlist, setNamePrompt, () =>
    navigate(paths.playlists, { replace: true }),
  );
  const loader = useLoadPlaylist(() => navigate(paths.live));
  const canEdit = useCanEditPlaylists();
  const isEmpty = entries.length === 0;

  return (
    <Page
      title={playlist.name}
      subtitle={t('setlist:itemCount', { count: entries.length })}
      parentPath={paths.playlists}
      actions={
        <>
          {canEdit && <OverflowMenu label={t('options')} actions={actions} />}
          {!isEmpty && (
            <Button variant="primary" onClick={() => loader.loadPlaylist(playlist)}>
              {t('loadIntoSetlist')}
            </Button>
          )}
        </>
      }
    >
      {isEmpty && (
        <EmptyState
          illustration={<IconTile icon={ListMusic} />}
          title={t('noItemsTitle')}
          message={t(canEdit ? 'setlist:emptyMessage' : 'ownerOnly')}
        >
          {canEdit && (
            <Button variant="primary" icon={Plus} onClick={() => setIsAdding(true)}>
              {t('setlist:addFromLibrary')}
            </Button>
          )}
        </EmptyState>
      )}
      {!canEdit && entries.map(entry => <EntryRow key={entry.item.id} entry={entry} />)}
      {!isEmpty && canEdit && (
        <>
          <SortableItemList list={editor} />
          <Button variant="text" icon={Plus} onClick={() => setIsAdding(true)}>
            {t('setlist:addItem')}
          </Button>
        </>
      )}
      <LoadModeDialog loader={loader} />
      {isAdding && <AddItemsDialog list={editor} onClose={() => setIsAdding(false)} />}
      {namePrompt && <NameDialog prompt={namePrompt} onClose={() => setNamePrompt(null)} />}
    </Page>
  );
}
