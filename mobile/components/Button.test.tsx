import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

test('a press calls onPress without the event', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress.mock.calls).toEqual([[]]);
});

test.each([{ isBusy: true }, { isDisabled: true }])('a press is ignored with %o', async (props) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('isBusy is exposed to screen readers', () => {
  render(<Button label="Save" onPress={jest.fn()} isBusy />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});
