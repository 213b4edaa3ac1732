import { formatLondonTime } from '@bramble/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { EventFormValues } from './eventForm';
import { combineDateAndTime, type EventTimes } from './eventTimes';
import { FormField } from '../../../components/FormField';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../lib/hooks/useRuntime';
import { translate } from '../../../lib/i18n';
import { formatLondonDate } from '../../../lib/i18n/dates';
import type { DateTimePickerProps } from '../../../lib/services';

type PickerMode = DateTimePickerProps['mode'];

interface InstantFieldProps {
  name: keyof EventTimes;
  onChange: (instant: Date) => void;
}

/** Separate date and time rows, because Android has no combined picker. */
export function InstantField({ name, onChange }: InstantFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const { control } = useFormContext<EventFormValues>();
  const { field, fieldState } = useController({ control, name });
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);

  function openPicker(mode: PickerMode): void {
    Keyboard.dismiss();
    setPickerMode(mode);
  }

  function confirmSelection(selectedInstant: Date): void {
    setPickerMode(null);
    onChange(
      pickerMode === 'date'
        ? combineDateAndTime(selectedInstant, field.value)
        : combineDateAndTime(field.value, selectedInstant),
    );
  }

  return (
    <FormField
      label={translate(`editor.events.${name}.label`)}
      errorMessage={fieldState.error?.message}
    >
      <ListGroup>
        <ListRow
          icon={CalendarDays}
          title={translate(`editor.events.${name}.date`)}
          value={formatLondonDate(field.value)}
          onPress={() => openPicker('date')}
        />
        <ListRow
          icon={Clock}
          title={translate(`editor.events.${name}.time`)}
          value={formatLondonTime(field.value)}
          onPress={() => openPicker('time')}
        />
      </ListGroup>
      {pickerMode !== null && (
        <DateTimePicker
          mode={pickerMode}
          title={translate(`editor.events.${name}.${pickerMode}`)}
          value={field.value}
          onConfirm={confirmSelection}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </FormField>
  );
}
