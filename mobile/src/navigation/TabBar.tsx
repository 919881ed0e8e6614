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
import { commonStyles, DockButton } from '../ui';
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
  const paddingBottom = Math.max(insets.bottom, spacing.screenMargin);
  return (
    <View style={[commonStyles.readable, styles.container, { paddingBottom }]}>
      <View role="tablist" style={[commonStyles.floating, styles.bar]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          return (
            <DockButton
              key={route.key}
              role="tab"
              aria-selected={index === state.index}
              icon={tabIcons[name]}
              label={t(`tabs.${name}`)}
              isActive={index === state.index}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.screenMargin },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: sizes.tabBar,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
  tab: { borderRadius: radii.pill },
});
