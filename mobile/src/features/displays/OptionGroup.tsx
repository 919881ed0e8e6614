import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { commonStyles, Field } from '../../ui';

/** A labelled, wrapping row of radio buttons. */
export function OptionGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={commonStyles.wrap}>
        {children}
      </View>
    </Field>
  );
}
