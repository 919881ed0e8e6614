import type { RouteObject } from 'react-router';

export const accountRoutes: RouteObject[] = [];

/** Pages that need no session and have no top bar. */
export const publicRoutes: RouteObject[] = [];
