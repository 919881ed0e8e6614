export const colors = {
  background: '#13100d',
  surface: '#1d1915',
  surfaceElevated: '#27211b',
  surfaceInset: '#0c0a08',
  /** Fill of the floating header, dock, tab bar and cards, through which the glow shows. */
  surfaceTranslucent: 'rgba(31, 27, 22, 0.82)',
  surfaceLive: '#2b1e0c',
  border: 'rgba(255, 238, 214, 0.09)',
  borderStrong: 'rgba(255, 238, 214, 0.2)',
  track: '#4a4238',
  scrim: 'rgba(6, 5, 4, 0.72)',
  text: '#f6f0e6',
  textSecondary: '#ddd4c4',
  textMuted: '#aa9f8c',
  primary: '#ffa733',
  primaryTint: 'rgba(255, 167, 51, 0.14)',
  onPrimary: '#231504',
  onSection: '#17120c',
  online: '#5fd690',
  error: '#ff7d66',
  errorTint: 'rgba(255, 125, 102, 0.14)',
  offlineBanner: '#b3261e',
  glowPrimary: '#ff9628',
  glowSecondary: '#ff5c65',
  white: '#ffffff',
  black: '#000000',
} as const;

export const sectionColors = {
  verse: '#7c9cff',
  chorus: '#ff7683',
  bridge: '#d495f0',
  preChorus: '#3fdcb8',
  tag: '#f2d65c',
  intro: '#b3dd6b',
  outro: '#6fd3f7',
  other: '#c4b9a5',
} as const;

export const fontSizes = {
  overline: 11,
  caption: 13,
  body: 15,
  heading: 18,
  title: 24,
  display: 41,
} as const;

export const radii = {
  badge: 10,
  tile: 13,
  field: 16,
  button: 19,
  card: 22,
  dock: 28,
  pill: 999,
} as const;

export const sizes = { touchTarget: 44, tile: 46, button: 54, header: 60, tabBar: 62 } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screenMargin: 12 } as const;

export const durationsMs = { fast: 120, crossfade: 150, slow: 200 } as const;
