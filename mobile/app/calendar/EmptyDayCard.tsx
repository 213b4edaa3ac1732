import { findNextEventDate } from '@bramble/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Calendar, CalendarFilters } from './useCalendar';
import { AppText } from '../../components/AppText';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { PhotoFan } from '../../components/PhotoFan';
import { useUserId } from '../../lib/hooks/useMember';
import { translate } from '../../lib/i18n';
import { formatDate } from '../../lib/i18n/dates';
import { useOpenTab } from '../../lib/navigation/useOpenTab';
import { fontScaleLimits, spacing } from '../../lib/theme';

const ARTWORK_HEIGHT = 72;

interface EmptyDayCardProps {
  calendar: Calendar;
  filters: CalendarFilters;
  onClearFilters: () => void;
}

interface EmptyDayNotice {
  title: string;
  message: string;
  action: ButtonProps;
}

function useEmptyDayNotice({
  calendar,
  filters,
  onClearFilters,
}: EmptyDayCardProps): EmptyDayNotice {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const isGuest = useUserId() === null;
  const isFiltered = filters.isSavedOnly || filters.categories.length > 0;
  const nextDate = findNextEventDate(calendar.query, calendar.selectedDate);

  if (isGuest && filters.isSavedOnly) {
    return {
      title: translate('events.calendar.guest.title'),
      message: translate('events.calendar.guest.message'),
      action: { label: translate('common.signIn'), onPress: () => navigation.navigate('SignIn') },
    };
  }
  if (nextDate !== null) {
    const notice = isFiltered ? 'laterMatch' : 'laterEvent';
    return {
      title: translate(`events.calendar.${notice}.title`),
      message: translate(`events.calendar.${notice}.message`, {
        date: formatDate(nextDate, 'long'),
      }),
      action: {
        label: translate('events.calendar.goToDate', { date: formatDate(nextDate, 'short') }),
        onPress: () => calendar.selectDate(nextDate),
      },
    };
  }
  if (isFiltered) {
    return {
      title: translate('events.calendar.noMatches.title'),
      message: translate('events.calendar.noMatches.message'),
      action: { label: translate('events.calendar.noMatches.action'), onPress: onClearFilters },
    };
  }
  return {
    title: translate('events.calendar.noEvents.title'),
    message: translate('events.calendar.noEvents.message'),
    action: { label: translate('common.openMap'), onPress: () => openTab('Map') },
  };
}

/** The empty state of a day. EmptyState is too tall to fit under the month grid. */
export function EmptyDayCard(props: EmptyDayCardProps): ReactNode {
  const { title, message, action } = useEmptyDayNotice(props);
  const isLargeText = useWindowDimensions().fontScale > fontScaleLimits.compact;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {!isLargeText && (
          <PhotoFan photoSet="events" height={ARTWORK_HEIGHT} borderColor="surface" />
        )}
        <View style={styles.text}>
          <AppText variant="subheading">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      <Button {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, marginHorizontal: spacing.screen, padding: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
