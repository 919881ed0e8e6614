import { listKeys } from '@versicle/core/objects';

export const textSizesRem = { small: 1.5, medium: 2.0625, large: 2.625, huge: 3.25 };

export type TextSize = keyof typeof textSizesRem;

export const textSizes = listKeys(textSizesRem);

export function parseTextSize(value: string | null): TextSize {
  return textSizes.find(textSize => textSize === value) ?? 'medium';
}
