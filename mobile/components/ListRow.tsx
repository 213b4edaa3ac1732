import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { PendingMark } from './PendingMark';
import { Touchable } from './Touchable';
import { joinLabels } from '../lib/i18n';
import { fontScaleLimits, spacing } from '../lib/theme';

interface ListRowProps {
  title: string;
  icon?: LucideIcon;
  /** Shown in place of icon, such as a photo or an avatar. */
  leading?: ReactNode;
  subtitle?: string;
  /** The current setting, shown at the end of the row. */
  value?: string;
  /** Defaults to a chevron when the row has onPress. Pass null for nothing. */
  trailing?: ReactNode;
  /** Replaces the label made of title, subtitle and value, when trailing has meaning too. */
  accessibilityLabel?: string;
  isSelected?: boolean;
  isExpanded?: boolean;
  isPending?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  icon,
  leading,
  subtitle,
  value,
  accessibilityLabel = joinLabels([title, subtitle, value]),
  isSelected,
  isExpanded,
  isPending = false,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="textSecondary" />,
}: ListRowProps): ReactNode {
  const isSetting = value !== undefined || (Boolean(trailing) && !onPress);
  const fontScaleLimit = isSetting ? fontScaleLimits.compact : fontScaleLimits.default;
  const content = (
    <>
      {icon ? <IconTile icon={icon} /> : leading}
      <View style={listRowStyles.text}>
        <View style={listRowStyles.titleLine}>
          <AppText
            variant="bodyBold"
            maxFontSizeMultiplier={fontScaleLimit}
            style={listRowStyles.title}
          >
            {title}
          </AppText>
          {isPending && <PendingMark />}
        </View>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText
          color="textSecondary"
          align="right"
          maxFontSizeMultiplier={fontScaleLimit}
          style={listRowStyles.value}
        >
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={listRowStyles.row}>{content}</View>;
  }
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={listRowStyles.row}
    >
      {content}
    </Touchable>
  );
}

export const listRowStyles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { maxWidth: '100%' },
  value: { maxWidth: '50%' },
});
