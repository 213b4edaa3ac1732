import { fireEvent, render, screen } from '@testing-library/react-native';

import { Photo } from './Photo';

const HIDDEN_ELEMENTS = { includeHiddenElements: true };

function renderBrokenPhoto() {
  render(<Photo url="https://example.com/broken.jpg" style={null} />);
  fireEvent(screen.getByTestId('photo', HIDDEN_ELEMENTS), 'error', {
    nativeEvent: { error: '404' },
  });
}

test('a missing url shows the fallback tile', () => {
  render(<Photo url={undefined} style={null} />);

  expect(screen.getByTestId('photo-fallback', HIDDEN_ELEMENTS)).toBeOnTheScreen();
});

test('a url that fails to load shows the fallback tile', () => {
  renderBrokenPhoto();

  expect(screen.getByTestId('photo-fallback', HIDDEN_ELEMENTS)).toBeOnTheScreen();
});

test('a recycled Photo loads its new url after a failure', () => {
  renderBrokenPhoto();

  screen.rerender(<Photo url="https://example.com/other.jpg" style={null} />);

  expect(screen.getByTestId('photo', HIDDEN_ELEMENTS)).toBeOnTheScreen();
});
