import type { ScreenMap } from '../../navigation/screenMap';

export type ImportParamList = Record<never, never>;

export const importScreens: ScreenMap<ImportParamList> = {};
