import type { OpeningHours } from '@bramble/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CopyHoursSheet } from './CopyHoursSheet';
import { PeriodEditor } from './PeriodEditor';
import { appendPeriod, getDayPeriods, setDayPeriods } from './weeklyHours';
import { TextButton } from '../../../components/TextButton';
import { translate } from '../../../lib/i18n';
import { spacing } from '../../../lib/theme';

interface DayHoursEditorProps {
  weekday: number;
  /** The hours of the whole week. */
  hours: OpeningHours[];
  onChange: (hours: OpeningHours[]) => void;
}

export function DayHoursEditor({ weekday, hours, onChange }: DayHoursEditorProps): ReactNode {
  const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);
  const periods = getDayPeriods(hours, weekday);

  function setPeriods(nextPeriods: OpeningHours[]): void {
    onChange(setDayPeriods(hours, [weekday], nextPeriods));
  }

  function copyPeriods(targetWeekdays: number[]): void {
    setIsCopySheetOpen(false);
    onChange(setDayPeriods(hours, targetWeekdays, periods));
  }

  return (
    <View style={styles.editor}>
      {periods.map((period, index) => (
        <PeriodEditor
          key={index}
          period={period}
          onChange={(nextPeriod) =>
            setPeriods(periods.map((other) => (other === period ? nextPeriod : other)))
          }
          onRemove={() => setPeriods(periods.filter((other) => other !== period))}
        />
      ))}
      <View style={styles.buttons}>
        <TextButton
          label={translate('editor.bars.hours.add')}
          onPress={() => setPeriods(appendPeriod(periods, weekday))}
        />
        <TextButton
          label={translate('editor.bars.hours.copy')}
          onPress={() => setIsCopySheetOpen(true)}
        />
      </View>
      {isCopySheetOpen && (
        <CopyHoursSheet
          sourceWeekday={weekday}
          onConfirm={copyPeriods}
          onClose={() => setIsCopySheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm, paddingHorizontal: 14, paddingBottom: spacing.xs },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
