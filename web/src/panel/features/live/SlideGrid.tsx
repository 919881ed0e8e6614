import type { SetlistEntry } from '@versicle/core/setlist';
import clsx from 'clsx';
import type { ReactElement } from 'react';
import { MediaControls } from '../media/MediaControls';
import { TimerControls } from '../media/TimerControls';
import { SlideCard } from './SlideCard';
import styles from './SlideGrid.module.css';

export function SlideGrid({ entry }: { entry: SetlistEntry }): ReactElement {
  const { mediaSlide, timer } = entry;
  return (
    <div className={clsx(styles.grid, (mediaSlide ?? timer) && styles.singleCard)}>
      {entry.slides.map((slide, slideIndex) => (
        <SlideCard key={slideIndex} entry={entry} slide={slide} slideIndex={slideIndex} />
      ))}
      {mediaSlide && <MediaControls mediaSlide={mediaSlide} />}
      {timer && <TimerControls timer={timer} />}
    </div>
  );
}
