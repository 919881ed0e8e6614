import type { ScreenMap } from '../../navigation/screenMap';

export type ReportParamList = Record<never, never>;

export const reportScreens: ScreenMap<ReportParamList> = {};
