import clsx from 'clsx';
import { useId, type ReactElement, type ReactNode } from 'react';
import styles from './Field.module.css';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  /** Already translated. It replaces `hint`. */
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

interface ControlProps {
  id: string;
  className?: string;
  'aria-label'?: string;
  'aria-invalid': boolean;
  'aria-describedby'?: string;
}

/** The label, frame and message around the control that `renderControl` returns. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  leading,
  trailing,
  renderControl,
}: FieldProps & { renderControl: (props: ControlProps) => ReactElement }): ReactElement {
  const controlId = useId();
  const messageId = useId();
  const message = error ?? hint;
  return (
    <div className={styles.field}>
      {!isLabelHidden && (
        <label htmlFor={controlId}>
          <Text as="span" variant="overline">
            {label}
          </Text>
        </label>
      )}
      <div className={clsx(styles.frame, error && styles.invalid)}>
        {leading}
        {renderControl({
          id: controlId,
          className: styles.control,
          'aria-label': isLabelHidden ? label : undefined,
          'aria-invalid': error !== undefined,
          'aria-describedby': message && messageId,
        })}
        {trailing}
      </div>
      {message && (
        <Text id={messageId} variant="caption" {...(error && { role: 'alert', tone: 'error' })}>
          {message}
        </Text>
      )}
    </div>
  );
}
