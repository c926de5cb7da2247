import type { Language } from '@chukta/core';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { tile: 8, card: 12, sheet: 20, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

/** Forms and lists stop growing here on a tablet or a desktop. */
export const MAX_CONTENT_WIDTH = 720;
export const MAX_TABLE_WIDTH = 1200;
export const WIDE_LAYOUT_WIDTH = 900;
export const SHORT_SCREEN_HEIGHT = 740;
/** Fits ₹99,99,99,999.99, so that no amount shifts a table's other columns. */
export const AMOUNT_COLUMN_WIDTH = 144;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const DEVANAGARI_FONTS = {
  regular: 'NotoSansDevanagari_400Regular',
  medium: 'NotoSansDevanagari_500Medium',
  semibold: 'NotoSansDevanagari_600SemiBold',
  bold: 'NotoSansDevanagari_700Bold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
};

/** Vowel signs above and below a letter need taller lines, and letter spacing would break a word's top stroke. */
const DEVANAGARI_TYPOGRAPHY = {
  display: { fontFamily: DEVANAGARI_FONTS.bold, fontSize: 32, lineHeight: 44, letterSpacing: 0 },
  title: { fontFamily: DEVANAGARI_FONTS.bold, fontSize: 20, lineHeight: 30, letterSpacing: 0 },
  heading: { fontFamily: DEVANAGARI_FONTS.semibold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: DEVANAGARI_FONTS.regular, fontSize: 15, lineHeight: 23 },
  secondary: { fontFamily: DEVANAGARI_FONTS.regular, fontSize: 13, lineHeight: 20 },
  caption: { fontFamily: DEVANAGARI_FONTS.regular, fontSize: 12, lineHeight: 18 },
};

export const TYPEFACES: Record<Language, { fonts: typeof FONTS; typography: typeof TYPOGRAPHY }> = {
  en: { fonts: FONTS, typography: TYPOGRAPHY },
  hi: { fonts: DEVANAGARI_FONTS, typography: DEVANAGARI_TYPOGRAPHY },
};
