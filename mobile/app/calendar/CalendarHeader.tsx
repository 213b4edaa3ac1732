import { getDateParts } from '@bramble/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Calendar } from './useCalendar';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/TabHeader';
import { useIsOffline } from '../../lib/hooks/useDevice';
import { translate } from '../../lib/i18n';
import { formatMonth } from '../../lib/i18n/dates';
import { spacing } from '../../lib/theme';

/** The narrowest window in which "September 2027" fits beside the buttons. */
const LONG_MONTH_MIN_WIDTH_PT = 360;

interface MonthTitleProps {
  date: string;
}

/** Stays on one line: a narrow window shortens the month, and the Offline label replaces the year. */
function MonthTitle({ date }: MonthTitleProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isOffline = useIsOffline();
  const { year, monthIndex } = getDateParts(date);
  return (
    <>
      {formatMonth(monthIndex, width / fontScale < LONG_MONTH_MIN_WIDTH_PT ? 'short' : 'long')}
      {!isOffline && <AppText variant="title" color="textSecondary">{` ${year}`}</AppText>}
    </>
  );
}

interface CalendarHeaderProps {
  calendar: Calendar;
}

export function CalendarHeader({
  calendar: { months, pageIndex, selectedDate, selectPage },
}: CalendarHeaderProps): ReactNode {
  return (
    <TabHeader
      title={<MonthTitle date={selectedDate} />}
      trailing={
        <View style={styles.buttons}>
          <IconButton
            icon={ChevronLeft}
            accessibilityLabel={translate('events.calendar.previousMonth')}
            isDisabled={pageIndex === 0}
            onPress={() => selectPage(pageIndex - 1)}
          />
          <IconButton
            icon={ChevronRight}
            accessibilityLabel={translate('events.calendar.nextMonth')}
            isDisabled={pageIndex === months.length - 1}
            onPress={() => selectPage(pageIndex + 1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginRight: -spacing.md },
});
