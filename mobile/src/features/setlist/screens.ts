import type { ScreenMap } from '../../navigation/screenMap';
import { AddItemsScreen } from './AddItemsScreen';
import { FindSongScreen } from './FindSongScreen';
import { PlaylistScreen } from './PlaylistScreen';

export type SetlistParamList = {
  /** Adds to the playlist with `playlistId`, or else to the setlist. */
  AddItems: { playlistId?: string } | undefined;
  FindSong: undefined;
  Playlist: { playlistId: string };
};

export const setlistScreens: ScreenMap<SetlistParamList> = {
  AddItems: AddItemsScreen,
  FindSong: FindSongScreen,
  Playlist: PlaylistScreen,
};
