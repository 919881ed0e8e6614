import type { ScreenMap } from '../../navigation/screenMap';

export type MediaParamList = Record<never, never>;

export const mediaScreens: ScreenMap<MediaParamList> = {};
