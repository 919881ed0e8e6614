import type { ScreenMap } from '../../navigation/screenMap';
import { CaptionsScreen } from './CaptionsScreen';

export type CaptionsParamList = { Captions: undefined };

export const captionsScreens: ScreenMap<CaptionsParamList> = { Captions: CaptionsScreen };
