import type { ScreenMap } from '../../navigation/screenMap';

export type LibraryParamList = Record<never, never>;

export const libraryScreens: ScreenMap<LibraryParamList> = {};
