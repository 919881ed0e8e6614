import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFeedback } from '@versicle/core/feedback';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

interface UnsavedChangesGuard {
  /** Goes back without a confirmation, for use after a save. */
  leaveScreen: () => void;
}

/** Asks before the back button, the swipe gesture or Android Back removes a screen with changes. */
export function useUnsavedChangesGuard(
  hasChanges: boolean,
  onDiscard?: () => void,
): UnsavedChangesGuard {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isLeavingAllowed.current) {
      const isConfirmed = await confirm({
        title: t('discardTitle'),
        message: t('discardMessage'),
        confirmLabel: t('discard'),
        cancelLabel: t('keepEditing'),
        isDestructive: true,
      });
      if (!isConfirmed) {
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
