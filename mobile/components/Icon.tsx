import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { iconSizes, useTheme, type ColorName } from '../lib/theme';

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof iconSizes;
  color?: ColorName;
  isFilled?: boolean;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({
  icon: Glyph,
  size = 'md',
  color = 'text',
  isFilled = false,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={iconSizes[size]}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}
