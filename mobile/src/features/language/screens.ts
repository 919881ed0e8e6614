import type { ScreenMap } from '../../navigation/screenMap';

export type LanguageParamList = Record<never, never>;

export const languageScreens: ScreenMap<LanguageParamList> = {};
