import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { radii, sizes, spacing } from '@versicle/core/theme';
import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Library from 'lucide-react-native/icons/library';
import ListMusic from 'lucide-react-native/icons/list-music';
import Monitor from 'lucide-react-native/icons/monitor';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { commonStyles, DockButton, SIDE_TAB_BAR_WIDTH, useIsShortWindow } from '../ui';
import type { TabParamList } from './routes';

const tabIcons: Record<keyof TabParamList, LucideIcon> = {
  Live: Radio,
  Setlist: ListMusic,
  Library,
  Displays: Monitor,
  More: Ellipsis,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('live');
  const isAtSide = useIsShortWindow();
  const [top, bottom, left] = [insets.top, insets.bottom, insets.left].map(inset =>
    Math.max(inset, spacing.screenMargin),
  );
  return (
    <View
      style={
        isAtSide
          ? [styles.sideContainer, { top, bottom, left }]
          : [commonStyles.readable, styles.bottomContainer, { paddingBottom: bottom }]
      }
    >
      <View
        role="tablist"
        style={[commonStyles.floating, isAtSide ? styles.sideBar : styles.bottomBar]}
      >
        {state.routes.map((route, index) => {
          // BottomTabBarProps types a route's name as a string, whatever the navigator's param list.
          const name = route.name as keyof TabParamList;
          return (
            <DockButton
              key={route.key}
              role="tab"
              aria-selected={index === state.index}
              icon={tabIcons[name]}
              label={t(`tabs.${name}`)}
              isActive={index === state.index}
              style={isAtSide ? styles.sideTab : styles.bottomTab}
              onPress={() => navigation.navigate(name)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bottomContainer: { paddingHorizontal: spacing.screenMargin },
  bottomBar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: sizes.tabBar,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
  bottomTab: { borderRadius: radii.pill },
  sideContainer: { position: 'absolute', width: SIDE_TAB_BAR_WIDTH },
  sideBar: { flex: 1, padding: 3, borderRadius: radii.dock },
  sideTab: { borderRadius: radii.dock - 4 },
});
