import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { TextButton } from './TextButton';
import { fontScaleLimits, spacing, type ColorName } from '../lib/theme';

interface BannerProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** A notice that stays on the screen while its condition holds. */
export function Banner({ icon, iconColor, title, message, action, style }: BannerProps): ReactNode {
  return (
    <Card style={[styles.banner, style]}>
      <IconTile icon={icon} color={iconColor} />
      <View style={styles.text}>
        <AppText variant="captionBold" maxFontSizeMultiplier={fontScaleLimits.compact}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={fontScaleLimits.compact}
        >
          {message}
        </AppText>
      </View>
      {action && <TextButton {...action} variant="captionBold" style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  action: { maxWidth: '35%' },
});
