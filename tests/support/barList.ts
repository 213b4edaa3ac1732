import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

const BAR_ROW_LABEL_PATTERN = /, Price level \d of 4, /;

/** FlashList recycles its cells, so their index props give the order and the tree does not. */
export function getCellIndex(element: ReactTestInstance | null): number {
  return element === null ? 0 : (element.props.index ?? getCellIndex(element.parent));
}

/** Waits for bar rows, and returns the names of their bars in display order. */
export async function findListedBarNames() {
  const rows = await screen.findAllByLabelText(BAR_ROW_LABEL_PATTERN);
  return rows
    .sort((a, b) => getCellIndex(a) - getCellIndex(b))
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}
