import { useTranslation } from 'react-i18next';
import type { Playlist } from '../api';
import { useFeedback, type MenuAction } from '../feedback';
import { createId, deleteRecord, saveRecord } from '../records';
import { createItem, renumberItems, type ItemTemplate } from '../setlist';
import { useSetlist } from '../setlistEditor';
import type { NamePrompt } from '../songEditor';
import { useAppDispatch } from '../store';
import { useCanEditPlaylists } from './usePlaylists';

type PromptForName = (prompt: NamePrompt) => void;

export function useCreatePlaylist(): (name: string, templates?: ItemTemplate[]) => Playlist {
  const dispatch = useAppDispatch();
  return (name, templates = []) => {
    const items = renumberItems(templates.map(template => createItem(template, null)));
    const playlist = { id: createId(), name, items };
    dispatch(saveRecord('playlists', playlist));
    return playlist;
  };
}

/** Returns a playlist's menu: Rename and Delete. */
export function usePlaylistActions(
  playlist: Playlist,
  promptForName: PromptForName,
  onDeleted: () => void,
): MenuAction[] {
  const { t } = useTranslation(['playlists', 'library', 'common']);
  const { confirm } = useFeedback();
  const dispatch = useAppDispatch();

  function renamePlaylist(): void {
    promptForName({
      title: t('rename'),
      initialName: playlist.name,
      onSubmit: name => dispatch(saveRecord('playlists', { ...playlist, name })),
    });
  }

  async function deletePlaylist(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('library:deleteTitle', { title: playlist.name }),
      message: t('deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    dispatch(deleteRecord('playlists', playlist.id));
    onDeleted();
  }

  return [
    { id: 'edit', label: t('rename'), onSelect: renamePlaylist },
    { id: 'delete', label: t('delete'), isDestructive: true, onSelect: deletePlaylist },
  ];
}

/** Returns the setlist's menu: Save as playlist and Clear. */
export function useSetlistActions(promptForName: PromptForName): MenuAction[] {
  const { t } = useTranslation(['playlists', 'setlist']);
  const { showToast } = useFeedback();
  const { entries, replaceItems } = useSetlist();
  const createPlaylist = useCreatePlaylist();
  const canEditPlaylists = useCanEditPlaylists();
  const isDisabled = entries.length === 0;

  function saveAsPlaylist(name: string): void {
    createPlaylist(
      name,
      entries.map(entry => entry.item),
    );
    showToast({ message: t('saved', { name }) });
  }

  const saveAction: MenuAction = {
    id: 'savePlaylist',
    label: t('saveSetlist'),
    isDisabled,
    onSelect: () => promptForName({ title: t('saveSetlist'), onSubmit: saveAsPlaylist }),
  };
  const clearAction: MenuAction = {
    id: 'delete',
    label: t('setlist:clear'),
    isDisabled,
    isDestructive: true,
    onSelect: () => replaceItems([]),
  };
  return canEditPlaylists ? [saveAction, clearAction] : [clearAction];
}
