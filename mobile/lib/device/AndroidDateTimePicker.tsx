import { LONDON_TIME_ZONE } from '@bramble/core';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { logError } from '../logging';
import type { DateTimePickerProps } from '../services';

/** The library's own component reopens its dialog, losing the selection, whenever a handler changes. */
export function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);
  const getDateOptions = useEffectEvent(() => ({ value, minimumDate, maximumDate }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDateOptions(),
      mode,
      is24Hour: true,
      timeZoneName: LONDON_TIME_ZONE,
      onValueChange: (_event, selectedValue) => handleConfirm(selectedValue),
      onDismiss: () => handleCancel(),
      onError: (error) => {
        logError(`Failed to open the picker with mode "${mode}"`, error);
        handleCancel();
      },
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
