import type { LiveSlide } from '@versicle/core/api';
import { splitSlides, type Slide } from '@versicle/core/slides';
import { useSlidePreview } from '@versicle/core/styles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OutputView } from '../../../output';
import { Card, Row, Text } from '../../ui';
import styles from './SlidePreview.module.css';

export function getSlideIndexAtCaret({ value, selectionStart }: HTMLTextAreaElement): number {
  return Math.max(splitSlides(value.slice(0, selectionStart + 1)).length - 1, 0);
}

interface SlidePreviewProps {
  kind: 'song' | 'text';
  title: string;
  slides: Slide[];
  slideIndex: number;
}

/** Draws one unsaved slide as the room's main display would. */
export function SlidePreview({ kind, title, slides, slideIndex }: SlidePreviewProps): ReactElement {
  const { t } = useTranslation(['songEditor', 'setlist']);
  const { text = '', label = '', sectionId, sectionSlideIndex = 0 } = slides[slideIndex] ?? {};
  const slideCount = slides.length;
  const liveSlide: LiveSlide = {
    itemId: 'preview',
    kind,
    title,
    text,
    label,
    slideIndex,
    slideCount,
  };
  const outputState = useSlidePreview(
    liveSlide,
    slides.map(slide => slide.text),
  );
  const position = t('setlist:slidePosition', {
    number: sectionSlideIndex + 1,
    total: slides.filter(slide => slide.sectionId === sectionId).length,
  });

  return (
    <Card as="section" aria-label={t('preview')}>
      <Row justify="space-between">
        <Text as="h2" variant="overline">
          {t('preview')}
        </Text>
        {text && (
          <Text variant="caption">{kind === 'song' ? `${label} · ${position}` : position}</Text>
        )}
      </Row>
      <div className={styles.screen}>
        {text ? (
          <OutputView state={outputState} />
        ) : (
          <Text variant="caption" className={styles.prompt}>
            {t('previewEmpty')}
          </Text>
        )}
      </div>
    </Card>
  );
}
