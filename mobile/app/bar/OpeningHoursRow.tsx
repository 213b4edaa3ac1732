import { WEEKDAYS_FROM_MONDAY, type OpeningHours } from '@bramble/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { OpenStatusText } from '../../components/bar/OpenStatusText';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow, listRowStyles } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { useClock } from '../../lib/hooks/useDevice';
import { useOpenStatus } from '../../lib/hooks/useOpenStatus';
import { joinLabels, translate } from '../../lib/i18n';
import { describeOpenStatus, formatDayHours } from '../../lib/i18n/bars';
import { formatWeekday } from '../../lib/i18n/dates';
import { spacing } from '../../lib/theme';

interface OpeningHoursProps {
  hours: OpeningHours[];
}

function WeekHours({ hours }: OpeningHoursProps): ReactNode {
  const today = useClock().londonTime.weekday;
  return (
    <View style={styles.week}>
      {WEEKDAYS_FROM_MONDAY.map((weekday) => {
        const variant = weekday === today ? 'bodyBold' : 'body';
        const color = weekday === today ? 'text' : 'textSecondary';
        const dayName = formatWeekday(weekday, 'long');
        const dayHours = formatDayHours(hours, weekday).join('\n');
        return (
          <View
            key={weekday}
            accessible
            aria-label={joinLabels([dayName, dayHours])}
            style={styles.day}
          >
            <AppText variant={variant} color={color}>
              {dayName}
            </AppText>
            <AppText variant={variant} color={color} align="right" style={styles.times}>
              {dayHours}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

/** The open status, which expands to the hours of the whole week. */
export function OpeningHoursRow({ hours }: OpeningHoursProps): ReactNode {
  const status = useOpenStatus(hours);
  const [isExpanded, setIsExpanded] = useState(false);
  const { label, detail } = describeOpenStatus(status);

  if (status.kind === 'unlisted') {
    return <ListRow icon={Clock} title={label} />;
  }
  return (
    <>
      <Touchable
        accessibilityLabel={joinLabels([translate('bar.openingHours'), label, detail])}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={listRowStyles.row}
      >
        <IconTile icon={Clock} />
        <View style={listRowStyles.text}>
          <OpenStatusText status={status} variant="body" />
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
      </Touchable>
      {isExpanded && <WeekHours hours={hours} />}
    </>
  );
}

const styles = StyleSheet.create({
  week: { gap: 6, paddingLeft: 62, paddingRight: spacing.lg, paddingBottom: 14 },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  times: { fontVariant: ['tabular-nums'] },
});
