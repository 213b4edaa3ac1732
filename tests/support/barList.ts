import { screen } from '@testing-library/react-native';

const BAR_ROW_LABEL_PATTERN = /, Price level \d of 4, /;

/** Waits for bar rows, and returns the names of their bars in display order. */
export async function findListedBarNames() {
  const rows = await screen.findAllByLabelText(BAR_ROW_LABEL_PATTERN);
  return rows.map((row) => row.props.accessibilityLabel.split(',')[0]);
}
