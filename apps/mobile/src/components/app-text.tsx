import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useColors, useTypography, type ColorName, type TextVariant } from '@/constants/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Limits the app's and the system's text scales together. */
  maxFontSizeMultiplier?: number;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  caption: 'textMuted',
  handwriting: 'primary',
};

export function AppText({
  variant = 'body',
  color,
  align,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const typography = useTypography(variant, maxFontSizeMultiplier);
  const colorName = color ?? DEFAULT_COLORS[variant] ?? 'text';

  return (
    <Text
      maxFontSizeMultiplier={typography.maxFontSizeMultiplier}
      style={[typography.style, { color: colors[colorName], textAlign: align }, style]}
      {...textProps}
    />
  );
}
