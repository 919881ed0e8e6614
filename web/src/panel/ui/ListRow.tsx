import clsx from 'clsx';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import styles from './ListRow.module.css';
import { Text } from './Text';

interface ListRowProps extends Pick<
  ComponentProps<'button'>,
  'ref' | 'onClick' | 'role' | 'aria-checked' | 'aria-current'
> {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Sits inside the row's button, after the labels. */
  accessory?: ReactNode;
  /** Sits beside the row's own button, so it may contain buttons. */
  trailing?: ReactNode;
  highlight?: 'live' | 'selected';
}

export function ListRow({
  title,
  subtitle,
  leading,
  accessory,
  trailing,
  highlight,
  ...buttonProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <span className={styles.labels}>
        <Text as="span" variant="strong" isSingleLine>
          {title}
        </Text>
        {subtitle && (
          <Text as="span" variant="caption" isSingleLine>
            {subtitle}
          </Text>
        )}
      </span>
      {accessory}
    </>
  );
  return (
    <div className={clsx(styles.row, highlight && styles[highlight])}>
      {buttonProps.onClick ? (
        <button type="button" className={styles.content} {...buttonProps}>
          {content}
        </button>
      ) : (
        <div className={styles.content}>{content}</div>
      )}
      {trailing && <div className={styles.trailing}>{trailing}</div>}
    </div>
  );
}
