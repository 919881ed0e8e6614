import type { RouteObject } from 'react-router';
import { paths } from '../../paths';
import { CaptionsPage } from './CaptionsPage';

export const captionsRoutes: RouteObject[] = [{ path: paths.captions, Component: CaptionsPage }];
