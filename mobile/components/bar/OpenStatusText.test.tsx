import type { OpenStatus } from '@bramble/core';
import { render, screen } from '@testing-library/react-native';

import { OpenStatusText } from './OpenStatusText';

test.each<[OpenStatus, string]>([
  [{ kind: 'open', closesAt: '01:00' }, 'Open · until 01:00'],
  [{ kind: 'alwaysOpen' }, 'Open · 24 hours'],
  [{ kind: 'closingSoon', closesAt: '22:00' }, 'Closes soon · 22:00'],
  [{ kind: 'closed', opensAt: '23:00', opensOnWeekday: null }, 'Closed · opens 23:00'],
  [{ kind: 'closed', opensAt: '17:00', opensOnWeekday: 0 }, 'Closed · opens Sun 17:00'],
  [{ kind: 'unlisted' }, 'Hours not listed'],
])('%o reads "%s"', (status, expected) => {
  render(<OpenStatusText status={status} variant="caption" />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
