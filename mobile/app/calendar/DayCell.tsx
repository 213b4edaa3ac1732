import { getDateParts, getDayEvents, type CalendarQuery } from '@bramble/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { joinLabels, translate } from '../../lib/i18n';
import { formatDate } from '../../lib/i18n/dates';
import {
  createThemedStyles,
  fontScaleLimits,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../lib/theme';

export const DAY_CELL_SIZE = sizes.touchTarget;
const DOT_SIZE = 5;

interface DayCellProps {
  date: string;
  query: CalendarQuery;
  isSelected: boolean;
  onSelect: (date: string) => void;
}

/** One day of the month grid, with a dot for each category that has an event on it. */
export const DayCell = memo(function DayCell({
  date,
  query,
  isSelected,
  onSelect,
}: DayCellProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const events = getDayEvents(query, date);
  const categories = [...new Set(events.map(({ category }) => category))];
  const isToday = date === query.today;
  const isPast = date < query.today;
  const unselectedColor = isToday ? 'accent' : 'text';

  return (
    <Touchable
      accessibilityLabel={joinLabels([
        isToday ? translate('events.calendar.today') : null,
        formatDate(date, 'long'),
        isPast ? null : translate('events.count', { count: events.length }),
      ])}
      aria-selected={isSelected}
      disabled={isPast}
      onPress={() => onSelect(date)}
      style={[styles.cell, isToday && styles.todayCell, isSelected && styles.selectedCell]}
    >
      <AppText
        variant="bodyBold"
        color={isSelected ? 'onPrimary' : unselectedColor}
        maxFontSizeMultiplier={fontScaleLimits.compact}
      >
        {getDateParts(date).dayOfMonth}
      </AppText>
      <View style={styles.dots}>
        {categories.map((category) => (
          <View
            key={category}
            testID={`${category}-dot`}
            style={[styles.dot, { backgroundColor: colors[isSelected ? 'onPrimary' : category] }]}
          />
        ))}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    width: DAY_CELL_SIZE,
    height: DAY_CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.thumbnail,
  },
  todayCell: { borderWidth: 1.5, borderColor: colors.accent },
  selectedCell: { borderColor: colors.primary, backgroundColor: colors.primary },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: spacing.xxs },
  dot: { width: DOT_SIZE, borderRadius: radii.full },
}));
