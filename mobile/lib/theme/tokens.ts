import type { TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 };

export const radii = { tile: 10, input: 12, thumbnail: 14, card: 18, sheet: 22, full: 999 };

export const sizes = { touchTarget: 44, searchField: 48, button: 50, chip: 36, iconTile: 36 };

export const iconSizes = { xs: 13, sm: 16, md: 19, lg: 22, xl: 26 };

export const fonts = {
  display: 'Poppins_600SemiBold',
  body: 'Manrope_500Medium',
  bodyBold: 'Manrope_700Bold',
};

export const typography = {
  // A shorter line clips the accents of Poppins capitals on iOS.
  title: { fontFamily: fonts.display, fontSize: 28, lineHeight: 38, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.display, fontSize: 19, lineHeight: 26, letterSpacing: -0.2 },
  subheading: { fontFamily: fonts.display, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.body, fontSize: 15, lineHeight: 22 },
  bodyBold: { fontFamily: fonts.bodyBold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.body, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: fonts.bodyBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.bodyBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bodyBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const fontScaleLimits = {
  default: 2,
  /** For titles, controls and banners, which would otherwise crowd out the content. */
  compact: 1.3,
};
