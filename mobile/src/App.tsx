import type { Platform } from '@versicle/core/platform';
import { OperatorProvider } from '@versicle/core/store';
import type { ReactElement } from 'react';
import { AppShell } from './AppShell';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ platform }: { platform: Platform }): ReactElement {
  return (
    <OperatorProvider platform={platform}>
      <AppShell>
        <RootNavigator />
      </AppShell>
    </OperatorProvider>
  );
}
