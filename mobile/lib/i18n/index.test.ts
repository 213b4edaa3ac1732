import { translate } from '.';

test.each([
  [1, '1 bar'],
  [9, '9 bars'],
])('count %i selects the form "%s"', (count, expected) => {
  expect(translate('map.barCount', { count })).toBe(expected);
});

test.each(['%{area}', '$& $1', '{{area}}'])('the value %s is inserted as text', (barCount) => {
  expect(translate('map.barsIn', { barCount, area: 'Soho' })).toBe(`${barCount} in Soho`);
});
