import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const VALUE = new Date('2027-07-09T18:00:00Z');
const SELECTED_VALUE = new Date('2027-07-10T18:00:00Z');

function renderPicker() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <IosDateTimePicker
      mode="date"
      title="Visit date"
      value={VALUE}
      maximumDate={SELECTED_VALUE}
      {...handlers}
    />,
  );
  return { ...handlers, picker: screen.UNSAFE_getByType(DateTimePicker) };
}

test('the picker shows London time with the date limits', () => {
  const { picker } = renderPicker();

  expect(picker.props).toMatchObject({
    value: VALUE,
    maximumDate: SELECTED_VALUE,
    timeZoneName: 'Europe/London',
  });
});

test('Done confirms the selected value', () => {
  const { picker, onConfirm } = renderPicker();
  fireEvent(picker, 'valueChange', {}, SELECTED_VALUE);

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[SELECTED_VALUE]]);
});

test('Close discards the selected value', () => {
  const { picker, onConfirm, onCancel } = renderPicker();
  fireEvent(picker, 'valueChange', {}, SELECTED_VALUE);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
