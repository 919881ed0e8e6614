import type { DisplayLink } from '@versicle/core/api';
import type { ScreenMap } from '../../navigation/screenMap';
import { BrowserLinkScreen } from './BrowserLinkScreen';
import { PairDisplayScreen } from './PairDisplayScreen';
import { ShareScreen } from './ShareScreen';
import { StylesScreen } from './StylesScreen';

export type DisplaysParamList = {
  PairDisplay: undefined;
  /** With `link`, the screen shows it instead of creating one. */
  BrowserLink: { link: DisplayLink } | undefined;
  Share: undefined;
  Styles: undefined;
};

export const displaysScreens: ScreenMap<DisplaysParamList> = {
  PairDisplay: PairDisplayScreen,
  BrowserLink: BrowserLinkScreen,
  Share: ShareScreen,
  Styles: StylesScreen,
};
