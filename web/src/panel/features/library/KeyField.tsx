import { formatKey, majorKeys, minorKeys } from '@versicle/core/songs';
import type { ReactElement } from 'react';
import { SelectField } from '../../ui';

interface KeyFieldProps {
  label: string;
  value: string;
  /** The label of the option whose value is an empty string. */
  emptyLabel: string;
  onChange: (key: string) => void;
}

export function KeyField({ label, value, emptyLabel, onChange }: KeyFieldProps): ReactElement {
  // An imported song can have a spelling, such as A#, that is not offered.
  const keys = new Set(['', ...majorKeys, ...minorKeys, value]);
  const options = [...keys].map(key => ({
    id: key,
    label: formatKey(key) || emptyLabel,
    isSelected: key === value,
    onSelect: () => onChange(key),
  }));
  return <SelectField label={label} options={options} />;
}
