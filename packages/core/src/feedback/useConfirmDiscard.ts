import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback';

/** Returns a function that asks whether to discard an editor's unsaved changes. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  return () =>
    confirm({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
      isDestructive: true,
    });
}
