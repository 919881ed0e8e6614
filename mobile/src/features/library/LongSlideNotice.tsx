import { hasLongSlide, splitLongSlides } from '@versicle/core/songs';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui';

interface LongSlideNoticeProps {
  text: string;
  onSplit: (text: string) => void;
}

/** Offers to split the long slides of `text`. Renders nothing if there is none. */
export function LongSlideNotice({ text, onSplit }: LongSlideNoticeProps): ReactElement | null {
  const { t } = useTranslation('songEditor');
  if (!hasLongSlide(text)) {
    return null;
  }
  return (
    <Notice
      icon={Scissors}
      message={t('longSlide')}
      action={{ label: t('split'), onSelect: () => onSplit(splitLongSlides(text)) }}
    />
  );
}
