import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { MoreScreen } from '../features/account/MoreScreen';
import { DisplaysScreen } from '../features/displays/DisplaysScreen';
import { LibraryScreen } from '../features/library/LibraryScreen';
import { LiveScreen } from '../features/live/LiveScreen';
import { SetlistScreen } from '../features/setlist/SetlistScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Live" component={LiveScreen} />
      <Tab.Screen name="Setlist" component={SetlistScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Displays" component={DisplaysScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
