import type { Platform } from '@versicle/core/platform';
import { OperatorProvider } from '@versicle/core/store';
import type { ReactElement } from 'react';
import { RouterProvider } from 'react-router/dom';
import { InactiveTabPage } from './InactiveTabPage';
import { router } from './router';
import { useTabLock } from './useTabLock';

export function App({ platform }: { platform: Platform }): ReactElement {
  const { hasLock, takeLock } = useTabLock();
  if (!hasLock) {
    return <InactiveTabPage locale={platform.locale} onActivate={takeLock} />;
  }
  return (
    <OperatorProvider platform={platform}>
      <RouterProvider router={router} />
    </OperatorProvider>
  );
}
