import { render, screen } from '@testing-library/react-native';

import { Avatar } from './Avatar';

test.each([
  ['Member', 'M'],
  ['ada king lovelace', 'AK'],
  ['🍸 Club', '🍸C'],
])('displayName "%s" shows the initials %s', (displayName, expected) => {
  render(<Avatar displayName={displayName} avatarUrl={null} size={40} />);

  expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen();
});
