import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';

export const FONT_ASSETS = { Figtree_400Regular, Figtree_600SemiBold, Fraunces_600SemiBold };

export const fonts = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  serif: 'Fraunces_600SemiBold',
} as const;

export const typography = {
  largeTitle: { fontFamily: fonts.serif, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: fonts.serif, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.serif, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;

/**
 * How far each variant follows the system text size. Titles are large already and grow less, as
 * the platforms' own do. Captions sit in fixed-size chrome such as the tab bar.
 */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  largeTitle: 1.25,
  title: 1.4,
  heading: 1.6,
  body: 2,
  bodyStrong: 2,
  secondary: 2,
  secondaryStrong: 2,
  caption: 1.3,
};
