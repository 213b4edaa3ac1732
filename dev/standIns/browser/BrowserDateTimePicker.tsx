import { formatLondonTime, getLondonInstant, getLondonTime, parseTime } from '@bramble/core';
import { type ChangeEvent, type ReactElement, useState } from 'react';

import { PickerSheet } from '../../../mobile/lib/device/PickerSheet';
import type { DateTimePickerProps } from '../../../mobile/lib/services';
import { fonts, radii, spacing, useTheme } from '../../../mobile/lib/theme';

// Without limits, a partly typed year such as 0002 is a valid value.
const EARLIEST_DATE = '1900-01-01';
const LATEST_DATE = '2999-12-31';

/** Stands in for the native pickers with the browser's date or time input, read as London time. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { colors, isDark } = useTheme();
  const [selectedValue, setSelectedValue] = useState<Date | null>(value);
  const { date, minuteOfDay } = getLondonTime(value);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (!target.validity.valid) {
      setSelectedValue(null);
      return;
    }
    setSelectedValue(
      mode === 'date'
        ? getLondonInstant(target.value, minuteOfDay)
        : getLondonInstant(date, parseTime(target.value)),
    );
  }

  return (
    <PickerSheet
      title={title}
      selectedValue={selectedValue}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <input
        required
        type={mode}
        aria-label={title}
        defaultValue={mode === 'date' ? date : formatLondonTime(value)}
        // A time input ignores limits that are dates.
        min={minimumDate ? getLondonTime(minimumDate).date : EARLIEST_DATE}
        max={maximumDate ? getLondonTime(maximumDate).date : LATEST_DATE}
        onChange={handleChange}
        style={{
          padding: spacing.lg,
          border: `1px solid ${selectedValue ? colors.border : colors.error}`,
          borderRadius: radii.input,
          background: colors.surface,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: `19px ${fonts.bodyBold}`,
        }}
      />
    </PickerSheet>
  );
}
