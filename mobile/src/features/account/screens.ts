import type { ScreenMap } from '../../navigation/screenMap';

export type AccountParamList = Record<never, never>;

export const accountScreens: ScreenMap<AccountParamList> = {};
