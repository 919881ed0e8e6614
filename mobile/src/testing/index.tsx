import { afterEach } from '@jest/globals';
import { createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { cleanupAsync, renderAsync, userEvent } from '@testing-library/react-native';
import { serverApi } from '@versicle/core/store';
import {
  createTestOperator,
  type TestOperator,
  type TestOperatorOptions,
} from '@versicle/core/testing';
import type { ComponentType } from 'react';
import { AppShell } from '../AppShell';

const Stack = createNativeStackNavigator<ParamListBase>();

interface RenderScreenOptions extends TestOperatorOptions {
  /** The screen's route params. */
  params?: object;
}

const operators: TestOperator[] = [];

// A toast and a query that has lost its last subscriber have timeouts that would outlive the test.
afterEach(async () => {
  await cleanupAsync();
  for (const { feedback, store } of operators.splice(0)) {
    feedback.dismissToast();
    store.dispatch(serverApi.util.resetApiState());
  }
});

function PreviousScreen() {
  return null;
}

/** Renders `Screen` on top of a stack, with the app's overlays and a test operator. */
export async function renderScreen<Props>(
  Screen: ComponentType<Props>,
  { params, ...operatorOptions }: RenderScreenOptions = {},
) {
  const operator = createTestOperator(operatorOptions);
  operators.push(operator);
  const navigationRef = createNavigationContainerRef<ParamListBase>();
  const navigations: unknown[] = [];

  await renderAsync(
    <AppShell
      ref={navigationRef}
      initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
      onUnhandledAction={action => navigations.push(action.payload)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Previous" component={PreviousScreen} />
        <Stack.Screen name="Subject" component={Screen as ComponentType} />
      </Stack.Navigator>
    </AppShell>,
    { wrapper: operator.Wrapper },
  );

  return {
    ...operator,
    user: userEvent.setup(),
    /** The `{ name, params }` of each route that `Screen` navigated to. */
    navigations,
    hasGoneBack: () => navigationRef.getCurrentRoute()?.name === 'Previous',
  };
}
