import { useAppSelector } from '@versicle/core/store';
import { selectNextSlideSummary } from '@versicle/core/transport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BAR_MAX_FONT_SCALE, Text } from '../../ui';

/** Names the slide that Forward shows, on exactly one line. */
export function NextSlideSummary(): ReactElement {
  const { t } = useTranslation('output');
  const nextSlide = useAppSelector(selectNextSlideSummary);
  return (
    <Text
      variant="caption"
      color="textMuted"
      isCentered
      numberOfLines={1}
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
    >
      {nextSlide
        ? [t('stage.next'), nextSlide.label, nextSlide.firstLine].filter(Boolean).join(' · ')
        : t('stage.endOfSetlist')}
    </Text>
  );
}
