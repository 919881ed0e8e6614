import type { ReactElement } from 'react';
import styles from './ProgressBar.module.css';

/** `fraction` is between 0 and 1. */
export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const percentage = Math.round(fraction * 100);
  return (
    <div role="progressbar" aria-label={label} aria-valuenow={percentage} className={styles.track}>
      <div className={styles.fill} style={{ width: `${percentage}%` }} />
    </div>
  );
}
