import { useConfirmDiscard } from '@versicle/core/feedback';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';

/**
 * Asks before the user leaves a page while `hasUnsavedChanges`, and calls `onDiscard` if they do.
 * Call the returned function before navigating away from a page that was just saved.
 */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  onDiscard?: () => void,
): () => void {
  const confirmDiscard = useConfirmDiscard();
  const isNavigationAllowed = useRef(false);
  const blocker = useBlocker(() => hasUnsavedChanges && !isNavigationAllowed.current);

  const resolveBlockedNavigation = useEffectEvent(async () => {
    if (await confirmDiscard()) {
      onDiscard?.();
      blocker.proceed?.();
    } else {
      blocker.reset?.();
    }
  });
  useEffect(() => {
    if (blocker.state === 'blocked') {
      void resolveBlockedNavigation();
    }
  }, [blocker.state]);

  useBeforeUnload(event => {
    if (hasUnsavedChanges) {
      event.preventDefault();
    }
  });

  return () => {
    isNavigationAllowed.current = true;
  };
}
