import type { ScreenMap } from '../../navigation/screenMap';

export type SetlistParamList = Record<never, never>;

export const setlistScreens: ScreenMap<SetlistParamList> = {};
