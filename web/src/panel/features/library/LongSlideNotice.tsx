import { hasLongSlide, splitLongSlides } from '@versicle/core/songs';
import { Scissors } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../ui';

/** Offers to split the long slides of `text`. Renders nothing if there is none. */
export function LongSlideNotice({
  text,
  onSplit,
}: {
  text: string;
  onSplit: (text: string) => void;
}): ReactElement | null {
  const { t } = useTranslation('songEditor');
  const splitButton = (
    <Button icon={Scissors} onClick={() => onSplit(splitLongSlides(text))}>
      {t('split')}
    </Button>
  );
  return hasLongSlide(text) ? <Notice action={splitButton}>{t('longSlide')}</Notice> : null;
}
