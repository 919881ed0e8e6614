import { useTranslation } from 'react-i18next';
import type { Song } from '../api';
import { useFeedback, type MenuAction } from '../feedback';
import { saveRecord } from '../records';
import { selectSetlistItems } from '../setlist';
import { useAddToSetlist } from '../setlistEditor';
import { useSongExportAction } from '../songExport';
import { duplicateSong, songLimits } from '../songs';
import { useAppDispatch, useAppSelector } from '../store';
import { useDeleteContent } from './useDeleteContent';

export interface SongActionCallbacks {
  /** Adds an Edit action. */
  onEdit?: () => void;
  onDeleted?: () => void;
}

/** Returns the menu of a song in the library. */
export function useSongActions(
  song: Song,
  { onEdit, onDeleted }: SongActionCallbacks,
): MenuAction[] {
  const { t } = useTranslation(['library', 'common']);
  const { showToast } = useFeedback();
  const dispatch = useAppDispatch();
  const addToSetlist = useAddToSetlist();
  const exportAction = useSongExportAction(song);
  const deleteContent = useDeleteContent();

  function saveDuplicate(): void {
    const copyTitle = t('copyTitle', { title: song.title });
    const title = copyTitle.length <= songLimits.titleLength ? copyTitle : song.title;
    dispatch(saveRecord('songs', duplicateSong(song, title)));
    showToast({ message: t('duplicated', { title: song.title }) });
  }

  async function deleteSong(): Promise<void> {
    if (await deleteContent?.('song', song.id, song.title)) {
      onDeleted?.();
    }
  }

  const actions: MenuAction[] = [
    { id: 'add', label: t('addToSetlist'), onSelect: () => addToSetlist('song', song.id) },
    { id: 'duplicate', label: t('common:duplicate'), onSelect: saveDuplicate },
    exportAction,
  ];
  if (onEdit) {
    actions.unshift({ id: 'edit', label: t('common:edit'), onSelect: onEdit });
  }
  if (deleteContent) {
    actions.push({
      id: 'delete',
      label: t('common:delete'),
      isDestructive: true,
      onSelect: deleteSong,
    });
  }
  return actions;
}

/** Returns the state of a Library row's add button. */
export function useAddSongButton(song: Song): {
  label: string;
  isInSetlist: boolean;
  addSong: () => void;
} {
  const { t } = useTranslation('library');
  const addToSetlist = useAddToSetlist();
  const isInSetlist = useAppSelector(state =>
    selectSetlistItems(state).some(item => item.refId === song.id),
  );
  return {
    label: t(isInSetlist ? 'addNamedAgain' : 'addNamedToSetlist', { title: song.title }),
    isInSetlist,
    addSong: () => addToSetlist('song', song.id),
  };
}
