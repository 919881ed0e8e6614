import type { RouteObject } from 'react-router';
import { MediaEditorPage } from './MediaEditorPage';
import { getEditorPath } from '../library/libraryPaths';
import { TimerEditorPage } from './TimerEditorPage';

export const mediaRoutes: RouteObject[] = [
  { path: getEditorPath('media', ':id'), Component: MediaEditorPage },
  { path: getEditorPath('timer', ':id'), Component: TimerEditorPage },
];
