import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { brandColors, createThemedStyles, radii, sizes, type ColorName } from '../lib/theme';

export interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  /** "floating" sits on the map; "overlay" sits on a photo or the gradient. */
  variant?: 'plain' | 'floating' | 'overlay';
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color = 'text',
  isFilled,
  isDisabled,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      <Icon
        icon={icon}
        size="lg"
        color={variant === 'overlay' ? 'onPrimary' : color}
        isFilled={isFilled}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  plain: {},
  floating: {
    width: sizes.searchField,
    height: sizes.searchField,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: floatingShadow,
  },
  overlay: { backgroundColor: brandColors.photoOverlay },
}));
