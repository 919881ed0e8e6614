import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';
import styles from './Button.module.css';
import { Spinner } from './Spinner';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'secondary' | 'text' | 'danger';
  /** "pill" is 44 high, for toolbars and rows. "large" is 54 high, for forms and the transport. */
  size?: 'pill' | 'large';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Shows the amber state. A toggle sets `aria-pressed` instead. */
  isActive?: boolean;
  isLoading?: boolean;
}

export function Button({
  variant = 'secondary',
  size = 'pill',
  icon: Icon,
  trailingIcon: TrailingIcon,
  isActive,
  isLoading,
  disabled,
  className,
  children,
  ...buttonProps
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      disabled={disabled || isLoading}
      className={clsx(
        styles.button,
        styles[variant],
        styles[size],
        isActive && styles.active,
        className,
      )}
      {...buttonProps}
    >
      {isLoading ? <Spinner /> : Icon && <Icon size={18} />}
      <span className={styles.label}>{children}</span>
      {TrailingIcon && <TrailingIcon size={18} />}
    </button>
  );
}

interface IconButtonProps extends Omit<ComponentProps<'button'>, 'children'> {
  icon: LucideIcon;
  label: string;
  variant?: 'primary' | 'secondary' | 'plain';
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'secondary',
  className,
  ...buttonProps
}: IconButtonProps): ReactElement {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={clsx(styles.button, styles[variant], styles.round, className)}
      {...buttonProps}
    >
      <Icon size={20} />
    </button>
  );
}
