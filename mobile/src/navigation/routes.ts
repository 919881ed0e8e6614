import type { NavigatorScreenParams } from '@react-navigation/native';
import type { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { AccountParamList } from '../features/account/screens';
import type { DisplaysParamList } from '../features/displays/screens';
import type { ImportParamList } from '../features/import/screens';
import type { CaptionsParamList } from '../features/captions/screens';
import type { LibraryParamList } from '../features/library/screens';
import type { MediaParamList } from '../features/media/screens';
import type { ReportParamList } from '../features/report/screens';
import type { SetlistParamList } from '../features/setlist/screens';

export type TabParamList = {
  Live: undefined;
  Setlist: undefined;
  Library: undefined;
  Displays: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  FirstSync: undefined;
  NameRoom: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  DisplaysParamList &
  ImportParamList &
  CaptionsParamList &
  LibraryParamList &
  MediaParamList &
  ReportParamList &
  SetlistParamList;

type RootStack = ReturnType<typeof createNativeStackNavigator<RootStackParamList>>;

// Types the route names and parameters of useNavigation().
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}
