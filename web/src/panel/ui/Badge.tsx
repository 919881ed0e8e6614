import clsx from 'clsx';
import type { ReactElement } from 'react';
import styles from './Badge.module.css';

/** A monospaced label for a musical key or a keyboard key. */
export function KeyBadge({ children }: { children: string }): ReactElement {
  return <span className={styles.key}>{children}</span>;
}

/** Decorative: the text beside it must name the status. */
export function StatusDot({
  tone,
}: {
  tone: 'online' | 'primary' | 'muted' | 'error';
}): ReactElement {
  return <span className={clsx(styles.dot, styles[tone])} />;
}
