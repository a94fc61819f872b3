import { Caveat_600SemiBold } from '@expo-google-fonts/caveat/600SemiBold';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Caveat_600SemiBold,
  DMSans_400Regular,
  DMSans_700Bold,
  Fraunces_600SemiBold,
};

export const fonts = {
  regular: 'DMSans_400Regular',
  bold: 'DMSans_700Bold',
  serif: 'Fraunces_600SemiBold',
  handwriting: 'Caveat_600SemiBold',
} satisfies Record<string, keyof typeof fontAssets>;

export const textVariants = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  amount: { fontFamily: fonts.serif, fontSize: 46, lineHeight: 56 },
  cardHeadline: { fontFamily: fonts.serif, fontSize: 30, lineHeight: 36 },
  handwriting: { fontFamily: fonts.handwriting, fontSize: 28, lineHeight: 34 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
