import { Switch as RadixSwitch } from 'radix-ui';
import { useId, type ReactElement } from 'react';
import styles from './Switch.module.css';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  label,
  description,
  value,
  disabled,
  onChange,
}: SwitchRowProps): ReactElement {
  const switchId = useId();
  return (
    <div className={styles.row}>
      <div>
        <label htmlFor={switchId}>
          <Text as="span" variant="strong">
            {label}
          </Text>
        </label>
        {description && <Text variant="caption">{description}</Text>}
      </div>
      <RadixSwitch.Root
        id={switchId}
        className={styles.track}
        checked={value}
        disabled={disabled}
        onCheckedChange={onChange}
      >
        <RadixSwitch.Thumb className={styles.thumb} />
      </RadixSwitch.Root>
    </div>
  );
}
