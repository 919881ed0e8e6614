import type { Song } from '@versicle/core/api';
import { useSongActions, type SongActionCallbacks } from '@versicle/core/library';
import type { ReactElement } from 'react';
import { MenuSheet, type SheetState } from '../../ui';

interface SongMenuSheetProps extends SongActionCallbacks {
  sheet: SheetState<Song>;
  song: Song;
}

export function SongMenuSheet({ sheet, song, ...callbacks }: SongMenuSheetProps): ReactElement {
  return <MenuSheet sheet={sheet} title={song.title} actions={useSongActions(song, callbacks)} />;
}
