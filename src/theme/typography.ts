import type { TextStyle } from 'react-native';

/** The file names of assets/fonts, which are also the fonts' PostScript names. */
export const FONTS = {
  medium: 'Montserrat-Medium',
  semiBold: 'Montserrat-SemiBold',
  bold: 'Montserrat-Bold',
} as const;

/** Text follows the system size up to 200 %, for which every layout is built. */
export const MAX_TEXT_SCALE = 2;

/** Titles and figures are large already, and grow less, as system titles do. */
export const MAX_LARGE_TEXT_SCALE = 1.6;

export function getMaxTextScale(fontSize: number): number {
  if (fontSize >= 20) {
    return MAX_LARGE_TEXT_SCALE;
  }
  return fontSize >= 16 ? 1.8 : MAX_TEXT_SCALE;
}

export const TEXT_VARIANTS = {
  micro: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 15 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 17 },
  label: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 19 },
  labelStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 19 },
  body: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  lead: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 24 },
  cardTitle: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  smallFigure: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20 },
  donutFigure: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  figure: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  screenTitle: { fontFamily: FONTS.bold, fontSize: 21, lineHeight: 28 },
  mediumFigure: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 31 },
  largeFigure: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
