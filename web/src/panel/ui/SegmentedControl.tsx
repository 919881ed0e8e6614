import { RadioGroup } from 'radix-ui';
import type { ReactElement } from 'react';
import styles from './SegmentedControl.module.css';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <RadioGroup.Root
      aria-label={label}
      orientation="horizontal"
      className={styles.control}
      value={value}
      // Radix reports the value of one of `options`, typed as a string.
      onValueChange={selectedValue => onChange(selectedValue as Value)}
    >
      {options.map(option => (
        <RadioGroup.Item key={option.value} value={option.value} className={styles.segment}>
          {option.label}
        </RadioGroup.Item>
      ))}
    </RadioGroup.Root>
  );
}
