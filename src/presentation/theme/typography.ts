import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { StyleSheet } from 'react-native';

import { FONT_SIZES } from './tokens';

export const FONT_FAMILIES = {
  medium: 'PlusJakartaSans-Medium',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
} as const;

export const FONT_ASSETS = {
  [FONT_FAMILIES.medium]: PlusJakartaSans_500Medium,
  [FONT_FAMILIES.bold]: PlusJakartaSans_700Bold,
  [FONT_FAMILIES.extraBold]: PlusJakartaSans_800ExtraBold,
};

/** The largest text scale in bars, so that they leave room for the content. Content scales without a limit. */
export const BAR_MAX_FONT_SCALE = 1.3;

export const TEXT_STYLES = StyleSheet.create({
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 26, lineHeight: 34 },
  recipeTitle: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 23, lineHeight: 29 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: FONT_SIZES.body, lineHeight: 22 },
  bodyBold: { fontFamily: FONT_FAMILIES.bold, fontSize: FONT_SIZES.body, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: FONT_SIZES.caption, lineHeight: 18, letterSpacing: 0.2 },
  captionBold: { fontFamily: FONT_FAMILIES.bold, fontSize: FONT_SIZES.caption, lineHeight: 18 },
  label: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: FONT_SIZES.caption,
    lineHeight: 18,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  cookStep: { fontFamily: FONT_FAMILIES.medium, fontSize: 24, lineHeight: 36 },
  countdown: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 30, lineHeight: 38 },
});

export type TextVariant = keyof typeof TEXT_STYLES;
