import type { ScreenMap } from '../../navigation/screenMap';

export type DisplaysParamList = Record<never, never>;

export const displaysScreens: ScreenMap<DisplaysParamList> = {};
