import { useEffect, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { translate } from '../lib/i18n';
import { radii, spacing, useTheme } from '../lib/theme';

const PULSE_MS = 800;
const PULSE_OPACITY = 0.55;

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses its SkeletonBlocks, and tells screen readers that content is loading. */
export function Skeleton({ style, children }: SkeletonProps): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height,
  radius = radii.thumbnail,
}: SkeletonBlockProps): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}

interface SkeletonRowsProps {
  rowCount: number;
  thumbnailSize: number;
  style?: StyleProp<ViewStyle>;
}

/** The skeleton of a list whose rows have a thumbnail and lines of text. */
export function SkeletonRows({ rowCount, thumbnailSize, style }: SkeletonRowsProps): ReactNode {
  return (
    <Skeleton style={[styles.rows, style]}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <SkeletonBlock width={thumbnailSize} height={thumbnailSize} />
          <View style={styles.lines}>
            <SkeletonBlock width="65%" height={14} />
            <SkeletonBlock width="85%" height={10} />
            <SkeletonBlock width="45%" height={10} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.lg, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  lines: { flex: 1, gap: spacing.sm },
});
