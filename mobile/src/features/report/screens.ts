import type { ReportFilter, ReportRow } from '@versicle/core/report';
import type { ScreenMap } from '../../navigation/screenMap';
import { ReportScreen } from './ReportScreen';
import { SongUsesScreen } from './SongUsesScreen';

export type ReportParamList = {
  Report: undefined;
  SongUses: { row: ReportRow; filter: ReportFilter };
};

export const reportScreens: ScreenMap<ReportParamList> = {
  Report: ReportScreen,
  SongUses: SongUsesScreen,
};
