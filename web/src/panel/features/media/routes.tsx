import type { RouteObject } from 'react-router';
import { getEditorPath } from '../../paths';
import { MediaEditorPage } from './MediaEditorPage';
import { TimerEditorPage } from './TimerEditorPage';

export const mediaRoutes: RouteObject[] = [
  { path: getEditorPath('media', ':id'), Component: MediaEditorPage },
  { path: getEditorPath('timer', ':id'), Component: TimerEditorPage },
];
