import type { RouteObject } from 'react-router';
import { paths } from '../../paths';
import { DisplaysPage } from './DisplaysPage';
import { PairDialog } from './PairDialog';
import { SharePage } from './SharePage';
import { StylesPage } from './StylesPage';

export const displaysRoutes: RouteObject[] = [
  {
    Component: DisplaysPage,
    children: [
      { path: paths.displays, element: null },
      { path: paths.pair, Component: PairDialog },
    ],
  },
  { path: paths.share, Component: SharePage },
  { path: paths.styles, Component: StylesPage },
];
