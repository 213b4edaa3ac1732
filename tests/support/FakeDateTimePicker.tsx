import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { DateTimePickerProps } from '../../mobile/lib/services';

export function FakeDateTimePicker({ title }: DateTimePickerProps) {
  return <View aria-label={`Picker: ${title}`} />;
}

export function getPickerProps() {
  return screen.UNSAFE_getByType(FakeDateTimePicker).props as DateTimePickerProps;
}

/** Confirms value in the picker that is open. */
export function confirmPicker(value: Date) {
  act(() => getPickerProps().onConfirm(value));
}
