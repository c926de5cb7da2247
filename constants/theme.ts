export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { tile: 8, card: 12, sheet: 20, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

/** Forms and lists stop growing here on a tablet or a desktop. */
export const MAX_CONTENT_WIDTH = 720;
export const MAX_TABLE_WIDTH = 1200;
export const WIDE_LAYOUT_WIDTH = 900;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
};
