import { selectIsVolunteer } from '@versicle/core/session';
import { useAppSelector } from '@versicle/core/store';
import type { ReactElement } from 'react';
import { Navigate, type RouteObject } from 'react-router';
import { paths } from '../../paths';
import { ReportPage } from './ReportPage';

function ReportRoute(): ReactElement {
  return useAppSelector(selectIsVolunteer) ? <Navigate to={paths.live} replace /> : <ReportPage />;
}

export const reportRoutes: RouteObject[] = [{ path: paths.report, Component: ReportRoute }];
