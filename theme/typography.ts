import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

/** Each weight is its own family, so styles never set `fontWeight`. */
export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_STYLES = {
  display: {
    fontFamily: FONTS.extraBold,
    fontSize: 34,
    lineHeight: 40,
    letterSpacing: -1,
  },
  title: {
    fontFamily: FONTS.extraBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.8,
  },
  value: {
    fontFamily: FONTS.extraBold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.5,
  },
  section: {
    fontFamily: FONTS.bold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  /** The overline's size without its uppercase, for "pH" and units. */
  small: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
