import { useSlideCard } from '@versicle/core/liveControl';
import type { SetlistEntry } from '@versicle/core/setlist';
import type { Slide } from '@versicle/core/slides';
import { StickyNote } from 'lucide-react';
import { useEffect, useRef, type ReactElement } from 'react';
import { MediaThumbnail } from '../media/MediaThumbnail';
import { TimerReadout } from '../media/TimerReadout';
import styles from './SlideCard.module.css';

interface SlideCardProps {
  entry: SetlistEntry;
  slide: Slide;
  slideIndex: number;
}

export function SlideCard({ entry, slide, slideIndex }: SlideCardProps): ReactElement {
  const { isHighlighted, badge, bandColor, accessibleName, show } = useSlideCard(
    entry.item.id,
    slideIndex,
    slide,
  );
  const cardRef = useRef<HTMLButtonElement>(null);

  useEffect(() => {
    // A card that was just clicked must stay under the pointer.
    if (isHighlighted && !cardRef.current?.matches(':hover')) {
      cardRef.current?.scrollIntoView({ block: 'nearest' });
    }
  }, [isHighlighted]);

  return (
    <button
      ref={cardRef}
      type="button"
      aria-label={accessibleName}
      aria-current={isHighlighted}
      className={styles.card}
      onClick={show}
    >
      <span className={styles.band} style={{ background: bandColor }}>
        <span className={styles.label}>{slide.label}</span>
        {badge ? <span className={styles.badge}>{badge}</span> : slideIndex + 1}
      </span>
      {slide.text && <span className={styles.text}>{slide.text}</span>}
      {entry.mediaSlide && (
        <span className={styles.thumbnail}>
          <MediaThumbnail mediaSlide={entry.mediaSlide} />
        </span>
      )}
      {entry.timer && (
        <span className={styles.thumbnail}>
          <TimerReadout timer={entry.timer} />
        </span>
      )}
      {slide.notes && (
        <span className={styles.notes}>
          <StickyNote size={14} />
          {slide.notes}
        </span>
      )}
    </button>
  );
}
