import { Suspense } from 'react';
import { Outlet, type RouteObject } from 'react-router';
import { paths } from '../../paths';
import { LoadingState } from '../../ui';
import { ImportPage, ImportPreviewPage } from './lazyComponents';

export const importRoutes: RouteObject[] = [
  {
    element: (
      <Suspense fallback={<LoadingState />}>
        <Outlet />
      </Suspense>
    ),
    children: [
      { path: paths.import, Component: ImportPage },
      { path: `${paths.import}/:entryId`, Component: ImportPreviewPage },
    ],
  },
];
