import type { RouteObject } from 'react-router';

export const languageRoutes: RouteObject[] = [];
