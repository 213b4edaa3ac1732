import { barFieldsSchema, openingHoursSchema, saveBarRequestSchema } from './bar';
import { buildBar } from '../../../tests/support/builders';

describe('openingHoursSchema', () => {
  test('stores close 24:00 as 00:00', () => {
    expect(openingHoursSchema.parse({ day: 5, open: '18:00', close: '24:00' }).close).toBe('00:00');
  });

  test.each([
    ['day', 7],
    ['open', '24:00'],
    ['open', '9:00'],
    ['close', '23:60'],
  ])('rejects %s %j', (field, value) => {
    const entry = { day: 5, open: '18:00', close: '23:00', [field]: value };

    expect(openingHoursSchema.safeParse(entry).error.issues).toMatchObject([{ path: [field] }]);
  });
});

describe('barFieldsSchema', () => {
  test.each([
    ['w1d4hs', 'W1D 4HS'],
    [' e1  6an ', 'E1 6AN'],
  ])('normalises postcode "%s" to "%s"', (postcode, expected) => {
    expect(barFieldsSchema.parse(buildBar({ postcode })).postcode).toBe(expected);
  });

  test.each([
    ['name', '  '],
    ['addressText', ''],
    ['postcode', 'W1D'],
    ['lat', 51.27],
    ['lat', 51.71],
    ['lng', -0.52],
    ['lng', 0.34],
    ['priceLevel', 5],
    ['priceLevel', 2.5],
  ])('rejects %s %j', (field, value) => {
    const { error } = barFieldsSchema.safeParse(buildBar({ [field]: value }));

    expect(error.issues).toMatchObject([{ path: [field] }]);
  });
});

test.each(['status', 'ratingSum', 'pushedAt'])('saveBarRequestSchema strips %s', (field) => {
  const request = saveBarRequestSchema.parse({ ...buildBar(), expectedRevision: 0 });

  expect(request).not.toHaveProperty(field);
});
