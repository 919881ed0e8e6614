import { colors } from '@versicle/core/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { commonStyles } from './commonStyles';
import { Field, fieldStyles, type FieldProps } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  value: string;
  onPress: () => void;
}

/** A field that shows `value` and opens a sheet of options. */
export function SelectField({ value, onPress, ...fieldProps }: SelectFieldProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value}`}
        style={[fieldStyles.box, fieldStyles.selectBox]}
        onPress={onPress}
      >
        <Text numberOfLines={1} style={commonStyles.fill}>
          {value}
        </Text>
        <ChevronDown size={16} color={colors.textMuted} />
      </Touchable>
    </Field>
  );
}
