import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { colors, textVariants } from '@/theme/tokens';

/** Titles are already large, so they follow the system text size less far than body text does. */
const LARGE_TEXT_FONT_SIZE = 20;
const MAX_TITLE_SCALE = 1.3;
export const MAX_TEXT_SCALE = 1.8;

const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

interface AppTextProps extends TextProps {
  variant?: keyof typeof textVariants;
  color?: string;
  /** For numbers that change in place. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'row',
  color = colors.primary,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const variantStyle = textVariants[variant];
  return (
    <Text
      maxFontSizeMultiplier={variantStyle.fontSize > LARGE_TEXT_FONT_SIZE ? MAX_TITLE_SCALE : MAX_TEXT_SCALE}
      style={[variantStyle, { color }, isTabular && TABULAR_FIGURES, style]}
      {...textProps}
    />
  );
}
