import { Text as BaseText, type TextProps, type TextVariant } from '@versicle/native-ui/text';
import type { ReactElement } from 'react';
import { MAX_FONT_SCALE } from './fontScale';

// Text that is already large grows less, so that a long word still fits a line.
const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.5,
  heading: 1.8,
};

/** Text that follows the system's font scale, up to the limit of its variant. */
export function Text({ variant = 'body', ...textProps }: TextProps): ReactElement {
  return (
    <BaseText
      variant={variant}
      maxFontSizeMultiplier={maxFontScales[variant] ?? MAX_FONT_SCALE}
      {...textProps}
    />
  );
}
