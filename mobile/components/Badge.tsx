import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { createThemedStyles, fontScaleLimits, radii, spacing, type ColorName } from '../lib/theme';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: LucideIcon;
  /** For a badge that can sit on the map, whose land has the same colour as the fill. */
  isOutlined?: boolean;
}

export function Badge({
  label,
  color = 'accent',
  icon,
  isOutlined = false,
}: BadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isOutlined && styles.outlinedBadge]}>
      {icon && <Icon icon={icon} size="xs" color={color} />}
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={fontScaleLimits.compact}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
  outlinedBadge: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
