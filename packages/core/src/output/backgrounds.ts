import { listKeys } from '../objects';
import { colors } from '../theme';

/** An elliptical fade from `color` to transparent. Coordinates are fractions of the canvas. */
export interface Glow {
  color: string;
  centerX: number;
  centerY: number;
  radiusX: number;
  radiusY: number;
}

export interface Gradient {
  baseColor: string;
  glows: Glow[];
}

function createGradient(baseColor: string, lowerColor: string, upperColor: string): Gradient {
  return {
    baseColor,
    glows: [
      { color: lowerColor, centerX: 0.2, centerY: 1.1, radiusX: 0.62, radiusY: 0.64 },
      { color: upperColor, centerX: 0.95, centerY: -0.05, radiusX: 0.46, radiusY: 0.5 },
    ],
  };
}

export const gradients = {
  ember: createGradient('#0d0908', '#74300e', '#35193f'),
  ocean: createGradient('#061226', '#17508c', '#123a55'),
  forest: createGradient('#06150f', '#1b5c41', '#2c3d14'),
  dusk: createGradient('#100a1e', '#56247a', '#5c1f3c'),
  wine: createGradient('#16070b', '#741a2e', '#45220f'),
  slate: createGradient('#0f1114', '#39424f', '#262b33'),
};

export const gradientNames = listKeys(gradients);

/** The app's own background, behind pairing and follow codes. */
export const brandGradient: Gradient = {
  baseColor: colors.background,
  glows: [
    { color: '#4d3013', centerX: 0.25, centerY: 0, radiusX: 0.75, radiusY: 0.36 },
    { color: '#271513', centerX: 1, centerY: 0.42, radiusX: 0.4, radiusY: 0.3 },
  ],
};

/** The green that a video mixer without an alpha input keys out. */
export const CHROMA_KEY_COLOR = '#00b140';

export type Background =
  | { kind: 'transparent' }
  | { kind: 'fill'; gradient: Gradient }
  | { kind: 'media'; mediaSlideId: string };

/** Parses a style's `bg`. A solid colour is a gradient without glows. */
export function parseBackground(bg: string): Background {
  const [prefix, value = ''] = bg.split(':');
  switch (prefix) {
    case 'transparent':
      return { kind: 'transparent' };
    case 'media':
      return { kind: 'media', mediaSlideId: value };
    case 'gradient':
      return {
        kind: 'fill',
        gradient: gradients[gradientNames.find(name => name === value) ?? 'ember'],
      };
    default:
      return { kind: 'fill', gradient: { baseColor: bg, glows: [] } };
  }
}

function parseHexColor(color: string): [red: number, green: number, blue: number] {
  const parseChannel = (offset: number): number => parseInt(color.slice(offset, offset + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

/** Converts "#rrggbb" to rgba(), because Chromium 53 has no eight-digit hex colours. */
export function applyAlpha(color: string, alpha: number): string {
  return `rgba(${parseHexColor(color).join(', ')}, ${alpha})`;
}

/** Returns black for a light "#rrggbb" colour and white for a dark one. */
export function getContrastColor(color: string): string {
  const [red, green, blue] = parseHexColor(color);
  const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
  return luma >= 128 ? colors.black : colors.white;
}
