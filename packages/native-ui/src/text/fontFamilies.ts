/**
 * iOS selects a font by PostScript name and Android by file name, so each file in `fonts/` is named
 * after its PostScript name. Each weight is its own family: do not set `fontWeight`.
 */
export const fontFamilies = {
  medium: 'BricolageGrotesque-Medium',
  bold: 'BricolageGrotesque-Bold',
  extraBold: 'BricolageGrotesque-ExtraBold',
  mono: 'MartianMono-SemiBold',
  sansBold: 'NotoSans-Bold',
  serifBold: 'NotoSerif-Bold',
} as const;
