import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const VALUE = new Date('2027-07-09T18:00:00Z');
const SELECTED_VALUE = new Date('2027-07-10T18:00:00Z');

function buildPicker(props = {}) {
  return (
    <AndroidDateTimePicker
      mode="date"
      title="Visit date"
      value={VALUE}
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
      {...props}
    />
  );
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('the dialog opens in 24-hour London time with the date limits', () => {
  render(buildPicker({ maximumDate: SELECTED_VALUE }));

  expect(getDialogOptions()).toMatchObject({
    mode: 'date',
    value: VALUE,
    maximumDate: SELECTED_VALUE,
    is24Hour: true,
    timeZoneName: 'Europe/London',
  });
});

test('a render with new handlers does not reopen the dialog', () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('a selection calls the latest onConfirm', () => {
  const onConfirm = jest.fn();
  render(buildPicker());
  screen.rerender(buildPicker({ onConfirm }));

  getDialogOptions().onValueChange({}, SELECTED_VALUE);

  expect(onConfirm).toHaveBeenCalledWith(SELECTED_VALUE);
});

test('dismissing the dialog calls onCancel', () => {
  const onCancel = jest.fn();
  render(buildPicker({ onCancel }));

  getDialogOptions().onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('unmounting closes the dialog', () => {
  render(buildPicker({ mode: 'time' }));

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
