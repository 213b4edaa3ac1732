import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  fontScaleLimits,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../lib/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={
        variant === 'title' ? fontScaleLimits.compact : fontScaleLimits.default
      }
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
