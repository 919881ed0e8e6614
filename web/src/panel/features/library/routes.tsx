import type { RouteObject } from 'react-router';
import { paths } from '../../paths';
import { PlaylistPage } from '../setlist/PlaylistPage';
import { PlaylistsPage } from '../setlist/PlaylistsPage';
import { LibraryPage } from './LibraryPage';
import { getEditorPath, getPlaylistPath, segmentPaths } from './libraryPaths';
import { SongEditorPage } from './SongEditorPage';
import { TextSlideEditorPage } from './TextSlideEditorPage';

export const libraryRoutes: RouteObject[] = [
  { path: segmentPaths.songs, element: <LibraryPage segment="songs" /> },
  { path: segmentPaths.media, element: <LibraryPage segment="media" /> },
  { path: segmentPaths.timers, element: <LibraryPage segment="timers" /> },
  { path: getEditorPath('song', ':songId'), Component: SongEditorPage },
  { path: getEditorPath('text', ':textSlideId'), Component: TextSlideEditorPage },
  { path: paths.playlists, Component: PlaylistsPage },
  { path: getPlaylistPath(':playlistId'), Component: PlaylistPage },
];
