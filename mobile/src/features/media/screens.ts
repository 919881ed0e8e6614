import type { ScreenMap } from '../../navigation/screenMap';
import { MediaEditorScreen } from './MediaEditorScreen';
import { TimerEditorScreen } from './TimerEditorScreen';

export type MediaParamList = {
  MediaEditor: { mediaSlideId?: string };
  TimerEditor: { timerId?: string };
};

export const mediaScreens: ScreenMap<MediaParamList> = {
  MediaEditor: MediaEditorScreen,
  TimerEditor: TimerEditorScreen,
};
