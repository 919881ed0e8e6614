import { colors, durationsMs, fontSizes, radii, sectionColors, sizes, spacing } from './tokens';

function formatDeclarations(
  prefix: string,
  tokens: Record<string, string | number>,
  unit = '',
): string[] {
  return Object.entries(tokens).map(([name, value]) => {
    const kebabCaseName = name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
    return `--${prefix}-${kebabCaseName}:${value}${unit}`;
  });
}

/** Returns a `:root` rule with one custom property per token, such as `--color-text-muted`. */
export function formatCssVariables(): string {
  const declarations = [
    ...formatDeclarations('color', colors),
    ...formatDeclarations('section', sectionColors),
    ...formatDeclarations('font', fontSizes, 'px'),
    ...formatDeclarations('radius', radii, 'px'),
    ...formatDeclarations('size', sizes, 'px'),
    ...formatDeclarations('space', spacing, 'px'),
    ...formatDeclarations('duration', durationsMs, 'ms'),
  ];
  return `:root{${declarations.join(';')}}`;
}
