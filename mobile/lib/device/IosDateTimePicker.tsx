import { LONDON_TIME_ZONE } from '@bramble/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../services';
import { useTheme } from '../theme';
import { PickerSheet } from './PickerSheet';

export function IosDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  ...sheetProps
}: DateTimePickerProps): ReactElement {
  const { colors } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <PickerSheet {...sheetProps} selectedValue={selectedValue}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        timeZoneName={LONDON_TIME_ZONE}
        // Gives 24-hour times and weeks that start on Monday.
        locale="en-GB"
        accentColor={colors.accent}
        style={styles.picker}
        onValueChange={(_event, nextValue) => setSelectedValue(nextValue)}
      />
    </PickerSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
