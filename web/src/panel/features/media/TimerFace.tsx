import clsx from 'clsx';
import type { ReactElement } from 'react';
import styles from './TimerFace.module.css';

interface TimerFaceProps {
  caption?: string;
  timeText: string;
  isOvertime?: boolean;
}

/** Fills its positioned parent, and scales with it. */
export function TimerFace({ caption, timeText, isOvertime }: TimerFaceProps): ReactElement {
  return (
    <span className={styles.face}>
      {caption && <span className={styles.caption}>{caption}</span>}
      <span role="timer" className={clsx(styles.time, isOvertime && styles.overtime)}>
        {timeText}
      </span>
    </span>
  );
}
