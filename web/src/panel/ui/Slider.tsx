import { Slider as RadixSlider } from 'radix-ui';
import { useState, type ReactElement } from 'react';
import { Row, Stack } from './Layout';
import styles from './Slider.module.css';
import { Text } from './Text';

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue: (value: number) => string;
  /** Called on every movement, for a local preview. */
  onChange?: (value: number) => void;
  /** Called when the thumb is released or moved by a key. */
  onCommit: (value: number) => void;
}

export function Slider({
  label,
  value,
  formatValue,
  onChange,
  onCommit,
  ...range
}: SliderProps): ReactElement {
  // The thumb keeps its own position until `value` changes, so it does not jump back meanwhile.
  const [thumb, setThumb] = useState({ sourceValue: value, position: value });
  if (thumb.sourceValue !== value) {
    setThumb({ sourceValue: value, position: value });
  }

  function moveThumb([position = value]: number[]): void {
    setThumb({ sourceValue: value, position });
    onChange?.(position);
  }

  return (
    <Stack gap="xs">
      <Row justify="space-between">
        <Text variant="overline">{label}</Text>
        <span className={styles.value}>{formatValue(thumb.position)}</span>
      </Row>
      <RadixSlider.Root
        {...range}
        className={styles.slider}
        value={[thumb.position]}
        onValueChange={moveThumb}
        onValueCommit={([position = value]) => onCommit(position)}
      >
        <RadixSlider.Track className={styles.track}>
          <RadixSlider.Range className={styles.range} />
        </RadixSlider.Track>
        <RadixSlider.Thumb
          className={styles.thumb}
          aria-label={label}
          aria-valuetext={formatValue(thumb.position)}
        />
      </RadixSlider.Root>
    </Stack>
  );
}
