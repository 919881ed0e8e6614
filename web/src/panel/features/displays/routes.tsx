import type { RouteObject } from 'react-router';

export const displaysRoutes: RouteObject[] = [];
