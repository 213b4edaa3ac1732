import type { ReactNode } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { translate } from '../lib/i18n';
import { createThemedStyles, fontScaleLimits, radii, sizes, spacing } from '../lib/theme';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  /** "tab" switches the content below; "radio" sets a value. */
  role: 'tab' | 'radio';
  options: { value: Value; label: string; accessibilityLabel?: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
  /** "content" sizes each segment by its label, for labels of very different lengths. */
  segmentWidth?: 'equal' | 'content';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  role,
  options,
  selectedValue,
  onChange,
  segmentWidth = 'equal',
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  // VoiceOver reads the tab role as plain text, so on iOS the label names it instead.
  const lacksTabRole = role === 'tab' && Platform.OS === 'ios';
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={accessibilityLabel}
      style={[styles.track, style]}
    >
      {options.map((option, index) => {
        const label = option.accessibilityLabel ?? option.label;
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role={lacksTabRole ? 'button' : role}
            accessibilityLabel={
              lacksTabRole
                ? translate('common.tab', { label, position: index + 1, tabCount: options.length })
                : label
            }
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, styles[segmentWidth]]}
          >
            <View
              aria-hidden
              style={[
                styles.segment,
                segmentWidth === 'content' && styles.paddedSegment,
                isSelected && styles.selectedSegment,
              ]}
            >
              <AppText
                variant="captionBold"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={fontScaleLimits.compact}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceVariant,
  },
  touchTarget: {
    height: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  equal: { flex: 1 },
  content: { flexGrow: 1, flexShrink: 1 },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
  },
  paddedSegment: { paddingHorizontal: spacing.sm },
  selectedSegment: { backgroundColor: colors.primary },
}));
