import {
  getLondonInstant,
  getLondonNoon,
  getLondonTime,
  getNightDate,
  getPlanStartAt,
  type PlanStart,
} from '@bramble/core';
import type { ReactNode } from 'react';

import { useClock } from '../../lib/hooks/useDevice';
import { useServices } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';
import type { DateTimePickerProps } from '../../lib/services';

interface StartPickerProps extends Pick<DateTimePickerProps, 'mode'> {
  start: PlanStart;
  onChange: (start: PlanStart) => void;
  onClose: () => void;
}

/** Changes either the night or the time of start. It is open while it is mounted. */
export function StartPicker({ mode, start, onChange, onClose }: StartPickerProps): ReactNode {
  const { DateTimePicker } = useServices();
  const { londonTime } = useClock();
  const isDateMode = mode === 'date';

  function handleConfirm(value: Date): void {
    const { date, minuteOfDay } = getLondonTime(value);
    onClose();
    onChange(isDateMode ? { ...start, date } : { ...start, startMinute: minuteOfDay });
  }

  return (
    <DateTimePicker
      mode={mode}
      title={translate(`plan.form.${mode}`)}
      value={isDateMode ? getLondonNoon(start.date) : getPlanStartAt(start)}
      minimumDate={isDateMode ? getLondonInstant(getNightDate(londonTime), 0) : undefined}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
