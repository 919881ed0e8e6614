import type { ParamListBase, RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';

/** Props of the screen `Name`. Screens get `navigation` from `useNavigation()`. */
export interface ScreenProps<ParamList extends ParamListBase, Name extends keyof ParamList> {
  route: RouteProp<ParamList, Name>;
}

/** A feature's pushed screens by route name. */
export type ScreenMap<ParamList extends ParamListBase> = {
  [Name in keyof ParamList]: ComponentType<ScreenProps<ParamList, Name>>;
};
