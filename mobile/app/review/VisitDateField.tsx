import { getLondonNoon, getLondonTime, type ReviewFields } from '@bramble/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ErrorText } from '../../components/ErrorText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useClock } from '../../lib/hooks/useDevice';
import { useServices } from '../../lib/hooks/useRuntime';
import { translate } from '../../lib/i18n';
import { formatDate } from '../../lib/i18n/dates';

interface VisitDateFieldProps {
  control: Control<ReviewFields>;
}

export function VisitDateField({ control }: VisitDateFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const today = useClock().londonTime.date;
  const { field, fieldState } = useController({ control, name: 'visitDate' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectDate(instant: Date): void {
    setIsPickerOpen(false);
    field.onChange(getLondonTime(instant).date);
  }

  return (
    <View style={styles.field}>
      <ListGroup>
        <ListRow
          icon={CalendarDays}
          title={translate('reviews.form.visitDate')}
          value={formatDate(field.value, 'short', today)}
          onPress={openPicker}
        />
      </ListGroup>
      {fieldState.error?.message !== undefined && <ErrorText message={fieldState.error.message} />}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={translate('reviews.form.visitDatePicker')}
          value={getLondonNoon(field.value)}
          maximumDate={getLondonNoon(today)}
          onConfirm={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
