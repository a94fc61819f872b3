import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { type ColorName, type TextVariant, textVariants, useTheme } from '@/theme';

const SECONDARY_VARIANTS: TextVariant[] = ['secondary', 'caption', 'overline'];
const LARGE_FONT_SIZE = 24;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color,
  align = 'left',
  style,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const variantStyle = textVariants[variant];
  const colorName = color ?? (SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text');

  return (
    <NativeText
      // As on both platforms, titles grow less than body text at large text settings.
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? 1.4 : 2}
      style={[variantStyle, { color: colors[colorName], textAlign: align }, style]}
      {...props}
    />
  );
}
