import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { fontScaleLimits, sizes, type ColorName } from '../lib/theme';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces label for screen readers when label alone is ambiguous. */
  accessibilityLabel?: string;
  color?: ColorName;
  variant?: 'bodyBold' | 'captionBold' | 'caption';
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  color = 'accent',
  variant = 'bodyBold',
  style,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <AppText variant={variant} color={color} maxFontSizeMultiplier={fontScaleLimits.compact}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
