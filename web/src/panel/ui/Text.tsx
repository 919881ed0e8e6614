import clsx from 'clsx';
import type { HTMLAttributes, ReactElement } from 'react';
import styles from './Text.module.css';

interface TextProps extends HTMLAttributes<HTMLElement> {
  as?: 'p' | 'span' | 'h1' | 'h2' | 'h3' | 'legend';
  variant?: 'display' | 'title' | 'heading' | 'strong' | 'body' | 'caption' | 'overline' | 'code';
  /** Captions and overlines are muted by default. */
  tone?: 'muted' | 'primary' | 'error';
  isSingleLine?: boolean;
}

export function Text({
  as: Element = 'p',
  variant = 'body',
  tone,
  isSingleLine,
  className,
  ...elementProps
}: TextProps): ReactElement {
  return (
    <Element
      className={clsx(
        styles.text,
        styles[variant],
        tone && styles[tone],
        isSingleLine && styles.singleLine,
        className,
      )}
      {...elementProps}
    />
  );
}
