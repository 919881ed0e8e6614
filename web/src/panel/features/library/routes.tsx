import type { RouteObject } from 'react-router';
import { getEditorPath, getPlaylistPath, paths } from '../../paths';
import { PlaylistPage } from '../setlist/PlaylistPage';
import { PlaylistsPage } from '../setlist/PlaylistsPage';
import { LibraryPage } from './LibraryPage';
import { SongEditorPage } from './SongEditorPage';
import { TextSlideEditorPage } from './TextSlideEditorPage';

export const libraryRoutes: RouteObject[] = [
  { path: paths.library, element: <LibraryPage segment="songs" /> },
  { path: paths.media, element: <LibraryPage segment="media" /> },
  { path: paths.timers, element: <LibraryPage segment="timers" /> },
  { path: getEditorPath('song', ':songId'), Component: SongEditorPage },
  { path: getEditorPath('text', ':id'), Component: TextSlideEditorPage },
  { path: paths.playlists, Component: PlaylistsPage },
  { path: getPlaylistPath(':playlistId'), Component: PlaylistPage },
];
