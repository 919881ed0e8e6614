import type { RouteObject } from 'react-router';
import { paths } from '../../paths';
import { ImportPage } from './ImportPage';
import { ImportPreviewPage } from './ImportPreviewPage';

export const importRoutes: RouteObject[] = [
  { path: paths.import, Component: ImportPage },
  { path: `${paths.import}/:entryId`, Component: ImportPreviewPage },
];
