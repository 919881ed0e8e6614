import {
  DarkTheme,
  NavigationContainer,
  type ParamListBase,
  type Theme,
} from '@react-navigation/native';
import { colors } from '@versicle/core/theme';
import type { ComponentProps, ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { commonStyles, ConfirmationHost, PortalHost, ToastHost } from './ui';

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.primary },
};

/** The providers and overlay hosts that every screen needs. Props go to NavigationContainer. */
export function AppShell({
  children,
  ...containerProps
}: ComponentProps<typeof NavigationContainer<ParamListBase>>): ReactElement {
  return (
    <GestureHandlerRootView style={commonStyles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <NavigationContainer theme={navigationTheme} {...containerProps}>
          <PortalHost>
            {children}
            <ConfirmationHost />
          </PortalHost>
          <ToastHost />
        </NavigationContainer>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
