import { spacing } from '@versicle/core/theme';
import clsx from 'clsx';
import type { CSSProperties, HTMLAttributes, ReactElement } from 'react';
import styles from './Layout.module.css';

interface LayoutProps extends HTMLAttributes<HTMLElement> {
  as?: 'div' | 'section' | 'form' | 'ul' | 'li';
  gap?: keyof typeof spacing;
  align?: CSSProperties['alignItems'];
  justify?: CSSProperties['justifyContent'];
}

/** Lays its children out vertically. */
export function Stack({
  as: Element = 'div',
  gap = 'md',
  align,
  justify,
  className,
  ...elementProps
}: LayoutProps): ReactElement {
  return (
    <Element
      className={clsx(styles.stack, className)}
      style={{ gap: spacing[gap], alignItems: align, justifyContent: justify }}
      {...elementProps}
    />
  );
}

/** Lays its children out horizontally and wraps them. */
export function Row({ className, ...stackProps }: LayoutProps): ReactElement {
  return <Stack gap="sm" align="center" className={clsx(styles.row, className)} {...stackProps} />;
}

/** Lays its children out in equal columns, which stack when the parent is narrow. */
export function Columns({ className, ...stackProps }: LayoutProps): ReactElement {
  return <Stack align="start" className={clsx(styles.columns, className)} {...stackProps} />;
}

export function Card({ className, ...stackProps }: LayoutProps): ReactElement {
  return <Stack className={clsx(styles.card, className)} {...stackProps} />;
}
