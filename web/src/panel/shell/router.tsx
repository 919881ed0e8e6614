import { createBrowserRouter } from 'react-router';
import { accountRoutes, publicRoutes } from '../features/account/routes';
import { displaysRoutes } from '../features/displays/routes';
import { importRoutes } from '../features/import/routes';
import { captionsRoutes } from '../features/captions/routes';
import { libraryRoutes } from '../features/library/routes';
import { LivePage } from '../features/live/LivePage';
import { mediaRoutes } from '../features/media/routes';
import { reportRoutes } from '../features/report/routes';
import { CrashPage, NotFoundPage } from './ErrorPages';
import { Root } from './Root';
import { Workspace } from './Workspace';

export const router = createBrowserRouter([
  {
    Component: Root,
    ErrorBoundary: CrashPage,
    children: [
      ...publicRoutes,
      {
        Component: Workspace,
        children: [
          { index: true, Component: LivePage },
          ...accountRoutes,
          ...libraryRoutes,
          ...mediaRoutes,
          ...importRoutes,
          ...displaysRoutes,
          ...captionsRoutes,
          ...reportRoutes,
          { path: '*', Component: NotFoundPage },
        ],
      },
    ],
  },
]);
