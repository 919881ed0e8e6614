import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Playlist } from '../api';
import { useFeedback, type MenuAction } from '../feedback';
import { sortItems } from '../setlist';
import { useSetlist } from '../setlistEditor';

export interface PlaylistLoader {
  /** Loads into an empty setlist at once. Otherwise sets `isChoosingMode`. */
  loadPlaylist: (playlist: Playlist) => void;
  isChoosingMode: boolean;
  modeTitle: string;
  /** Append and replace. */
  modeActions: MenuAction[];
  dismissModes: () => void;
}

export function useLoadPlaylist(onLoaded?: () => void): PlaylistLoader {
  const { t } = useTranslation('playlists');
  const { showToast } = useFeedback();
  const setlist = useSetlist();
  // Kept after the choice, so that a closing sheet keeps its content.
  const [chosenPlaylist, setChosenPlaylist] = useState<Playlist | null>(null);
  const [isChoosingMode, setIsChoosingMode] = useState(false);

  async function copyItems(playlist: Playlist, mode: 'append' | 'replace'): Promise<void> {
    const items = sortItems(playlist.items);
    const isLoaded =
      mode === 'append' ? setlist.addItems(items) : await setlist.replaceItems(items);
    if (!isLoaded) {
      return;
    }
    showToast({ message: t('loaded', { name: playlist.name }) });
    onLoaded?.();
  }

  function listModeActions(playlist: Playlist): MenuAction[] {
    return (['append', 'replace'] as const).map(mode => ({
      id: mode,
      label: t(mode),
      onSelect: () => copyItems(playlist, mode),
    }));
  }

  return {
    loadPlaylist(playlist) {
      setChosenPlaylist(playlist);
      if (setlist.entries.length > 0) {
        setIsChoosingMode(true);
      } else {
        void copyItems(playlist, 'append');
      }
    },
    isChoosingMode,
    modeTitle: t('loadNamed', { name: chosenPlaylist?.name }),
    modeActions: chosenPlaylist ? listModeActions(chosenPlaylist) : [],
    dismissModes: () => setIsChoosingMode(false),
  };
}
