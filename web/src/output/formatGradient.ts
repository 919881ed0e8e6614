import { applyAlpha, type Gradient } from '@versicle/core/output';

/** Returns `gradient` as a value of the CSS `background` property. */
export function formatGradient({ baseColor, glows }: Gradient): string {
  const images = glows.map(({ color, centerX, centerY, radiusX, radiusY }) => {
    const shape = `${radiusX * 100}% ${radiusY * 100}% at ${centerX * 100}% ${centerY * 100}%`;
    return `radial-gradient(${shape}, ${color}, ${applyAlpha(color, 0)})`;
  });
  return [...images, baseColor].join(', ');
}
