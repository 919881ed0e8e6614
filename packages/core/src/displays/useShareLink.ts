import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../errors';
import { useFeedback } from '../feedback';
import { usePlatform } from '../platform';

/** Returns a function that opens the share sheet for a URL, or copies it where there is none. */
export function useShareLink(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { shareSheet } = usePlatform();
  const { showToast } = useFeedback();
  const showError = useErrorToast();

  return async url => {
    try {
      if ((await shareSheet.shareLink(url)) === 'copied') {
        showToast({ message: t('linkCopied') });
      }
    } catch (error) {
      showError(error);
    }
  };
}
