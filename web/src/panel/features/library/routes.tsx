import type { RouteObject } from 'react-router';
import { paths } from '../../paths';
import { PlaylistPage } from '../setlist/PlaylistPage';
import { PlaylistsPage } from '../setlist/PlaylistsPage';
import { getEditorPath, getPlaylistPath } from './editorPaths';
import { SongEditorPage } from './SongEditorPage';
import { SongsPage } from './SongsPage';
import { TextSlideEditorPage } from './TextSlideEditorPage';

export const libraryRoutes: RouteObject[] = [
  { path: paths.library, Component: SongsPage },
  { path: getEditorPath('song', ':songId'), Component: SongEditorPage },
  { path: getEditorPath('text', ':textSlideId'), Component: TextSlideEditorPage },
  { path: paths.playlists, Component: PlaylistsPage },
  { path: getPlaylistPath(':playlistId'), Component: PlaylistPage },
];
