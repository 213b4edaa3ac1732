import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { Sheet } from './Sheet';

function renderSheet() {
  const onClose = jest.fn();
  render(
    <Sheet title="Filters" onClose={onClose}>
      <Text>Content</Text>
    </Sheet>,
  );
  return onClose;
}

test("Android's back button closes the sheet", () => {
  const onClose = renderSheet();

  fireEvent(screen.getByText('Content'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('dragging the header down closes the sheet', async () => {
  const onClose = renderSheet();

  fireGestureHandler(screen.UNSAFE_getByType(GestureDetector).props.gesture, [
    { translationY: 120 },
  ]);

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});
