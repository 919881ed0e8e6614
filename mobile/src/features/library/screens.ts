import type { ScreenMap } from '../../navigation/screenMap';
import { SongEditorScreen } from './SongEditorScreen';
import { TextSlideEditorScreen } from './TextSlideEditorScreen';

/** An editor without an id creates a record. */
export type LibraryParamList = {
  SongEditor: { songId?: string } | undefined;
  TextSlideEditor: { textSlideId?: string } | undefined;
};

export const libraryScreens: ScreenMap<LibraryParamList> = {
  SongEditor: SongEditorScreen,
  TextSlideEditor: TextSlideEditorScreen,
};
