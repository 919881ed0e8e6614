import type { SetlistEntry } from '@versicle/core/setlist';
import type { ReactElement } from 'react';
import { SlideCard } from './SlideCard';
import styles from './SlideGrid.module.css';

export function SlideGrid({ entry }: { entry: SetlistEntry }): ReactElement {
  return (
    <div className={styles.grid}>
      {entry.slides.map((slide, slideIndex) => (
        <SlideCard key={slideIndex} entry={entry} slide={slide} slideIndex={slideIndex} />
      ))}
    </div>
  );
}
