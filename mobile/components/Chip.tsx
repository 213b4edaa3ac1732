import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import {
  createThemedStyles,
  fontScaleLimits,
  radii,
  sizes,
  spacing,
  useTheme,
  type ColorName,
} from '../lib/theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Replaces label for screen readers when label alone is ambiguous. */
  accessibilityLabel?: string;
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  dotColor?: ColorName;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  isSelected = false,
  icon,
  trailingIcon,
  dotColor,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon icon={icon} size="sm" color={contentColor} />}
        {dotColor && (
          <View
            style={[styles.dot, { backgroundColor: colors[isSelected ? 'onPrimary' : dotColor] }]}
          />
        )}
        <AppText
          variant="captionBold"
          color={contentColor}
          numberOfLines={1}
          maxFontSizeMultiplier={fontScaleLimits.compact}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} size="sm" color={contentColor} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  dot: { width: 8, height: 8, borderRadius: radii.full },
}));
