import { formatTime, getLondonTime, getPlanStartAt, type PlanStart } from '@bramble/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';

import { formatNight } from './planText';
import { StartPicker } from './StartPicker';
import { FormField } from '../../components/FormField';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useClock } from '../../lib/hooks/useDevice';
import { translate } from '../../lib/i18n';
import { formatWeekday } from '../../lib/i18n/dates';
import type { DateTimePickerProps } from '../../lib/services';

interface StartFieldProps {
  start: PlanStart;
  errorMessage: string | undefined;
  onChange: (start: PlanStart) => void;
}

/** Returns "Early on Saturday" for a start after midnight on Friday night. */
function describeLateStart(start: PlanStart): string | undefined {
  const { date, weekday } = getLondonTime(getPlanStartAt(start));
  if (date === start.date) {
    return undefined;
  }
  return translate('plan.form.afterMidnight', { weekday: formatWeekday(weekday, 'long') });
}

export function StartField({ start, errorMessage, onChange }: StartFieldProps): ReactNode {
  const { londonTime } = useClock();
  const [pickerMode, setPickerMode] = useState<DateTimePickerProps['mode'] | null>(null);
  return (
    <>
      <FormField label={translate('plan.form.when')} errorMessage={errorMessage}>
        <ListGroup>
          <ListRow
            icon={CalendarDays}
            title={translate('plan.form.date')}
            value={formatNight(start.date, londonTime)}
            onPress={() => setPickerMode('date')}
          />
          <ListRow
            icon={Clock}
            title={translate('plan.form.time')}
            subtitle={describeLateStart(start)}
            value={formatTime(start.startMinute)}
            onPress={() => setPickerMode('time')}
          />
        </ListGroup>
      </FormField>
      {pickerMode !== null && (
        <StartPicker
          mode={pickerMode}
          start={start}
          onChange={onChange}
          onClose={() => setPickerMode(null)}
        />
      )}
    </>
  );
}
