import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirmDiscard } from '@versicle/core/feedback';
import { useCallback, useRef } from 'react';

interface UnsavedChangesGuard {
  /** Goes back without a confirmation, for use after a save. */
  leaveScreen: () => void;
}

/** Asks before the back button, the swipe gesture or Android Back removes a screen with changes. */
export function useUnsavedChangesGuard(
  hasChanges: boolean,
  onDiscard?: () => void,
): UnsavedChangesGuard {
  const confirmDiscard = useConfirmDiscard();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isLeavingAllowed.current) {
      if (!(await confirmDiscard())) {
        return;
      }
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  const leaveScreen = useCallback(() => {
    isLeavingAllowed.current = true;
    navigation.goBack();
  }, [navigation]);

  return { leaveScreen };
}
