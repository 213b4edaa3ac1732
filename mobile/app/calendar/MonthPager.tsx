import { DAYS_PER_WEEK, getMonthOfDate, getMonthWeeks, WEEKDAYS_FROM_MONDAY } from '@bramble/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DAY_CELL_SIZE, DayCell } from './DayCell';
import type { Calendar } from './useCalendar';
import { AppText } from '../../components/AppText';
import { Pager } from '../../components/Pager';
import { formatWeekday } from '../../lib/i18n/dates';
import { fontScaleLimits, spacing } from '../../lib/theme';

/** Hidden from screen readers, because each DayCell names its weekday. */
function WeekdayInitials(): ReactNode {
  return (
    <View aria-hidden style={[styles.week, styles.weekdayInitials]}>
      {WEEKDAYS_FROM_MONDAY.map((weekday) => (
        <View key={weekday} style={styles.column}>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={fontScaleLimits.compact}
          >
            {formatWeekday(weekday, 'short').charAt(0)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface MonthGridProps {
  month: string;
  calendar: Calendar;
}

function MonthGrid({ month, calendar }: MonthGridProps): ReactNode {
  return getMonthWeeks(month).map((dates, weekIndex) => (
    <View key={weekIndex} style={styles.week}>
      {dates.map((date, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {date !== null && (
            <DayCell
              date={date}
              query={calendar.query}
              isSelected={date === calendar.selectedDate}
              onSelect={calendar.selectDate}
            />
          )}
        </View>
      ))}
    </View>
  ));
}

interface MonthPagerProps {
  calendar: Calendar;
}

export function MonthPager({ calendar }: MonthPagerProps): ReactNode {
  const weekCount = getMonthWeeks(getMonthOfDate(calendar.selectedDate)).length;
  return (
    <>
      <WeekdayInitials />
      {/* Pager is as tall as its tallest page, which would leave a gap under a shorter month. */}
      <View style={[styles.viewport, { height: weekCount * DAY_CELL_SIZE }]}>
        <Pager
          pages={calendar.months}
          pageIndex={calendar.pageIndex}
          onPageChange={calendar.selectPage}
          renderPage={(month) => <MonthGrid month={month} calendar={calendar} />}
          height="content"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  week: {
    width: '90%',
    minWidth: DAYS_PER_WEEK * DAY_CELL_SIZE,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  weekdayInitials: { paddingTop: spacing.sm, paddingBottom: 6 },
  column: { flex: 1, alignItems: 'center' },
});
