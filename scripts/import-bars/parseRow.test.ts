import { parseRow } from './parseRow';

const REQUIRED_CELLS = {
  name: 'Juniper',
  address: '1 Frith Street',
  postcode: 'w1d5lw',
  lat: '51.5134',
  lng: '-0.1316',
};

function parseCells(overrides = {}) {
  return parseRow({ line: 2, cells: { ...REQUIRED_CELLS, ...overrides } });
}

test('gives each optional column its default', () => {
  expect(parseCells().bar).toEqual({
    line: 2,
    neighbourhoodName: null,
    fields: {
      name: 'Juniper',
      description: '',
      addressText: '1 Frith Street',
      postcode: 'W1D 5LW',
      lat: 51.5134,
      lng: -0.1316,
      hours: [],
      priceLevel: 2,
      tags: [],
      photoUrls: [],
      signatureDrink: null,
    },
  });
});

test.each([
  [{ name: 'Third\nShift' }, { name: 'Third Shift' }],
  [{ address: 'Unit 2\n1 Frith Street' }, { addressText: 'Unit 2, 1 Frith Street' }],
  [{ lat: '51,5134' }, { lat: 51.5134 }],
  [{ lng: '−0.13' }, { lng: -0.13 }],
  [{ lng: '-5E-05' }, { lng: -0.00005 }],
  [{ price: '4' }, { priceLevel: 4 }],
  [{ price: '£££' }, { priceLevel: 3 }],
  [{ tags: 'Gin, Live jazz;Rum|Gin,' }, { tags: ['Gin', 'Live jazz', 'Rum'] }],
  [
    { photos: 'https://example.com/w_1,h_2.jpg, https://example.com/b.jpg' },
    { photoUrls: ['https://example.com/w_1,h_2.jpg', 'https://example.com/b.jpg'] },
  ],
  [{ sun: '12:00-18:00' }, { hours: [{ day: 0, open: '12:00', close: '18:00' }] }],
])('reads %j', (cells, expectedFields) => {
  expect(parseCells(cells).bar.fields).toMatchObject(expectedFields);
});

test.each([
  ['17:00-01:00', ['17:00-01:00']],
  ['17:00 – 01:00', ['17:00-01:00']],
  ['17.00 to 1.00', ['17:00-01:00']],
  ['9:00-23:00', ['09:00-23:00']],
  ['12:00-15:00 18:00-24:00', ['12:00-15:00', '18:00-00:00']],
  ['12:00-15:00, 18:00-23:00', ['12:00-15:00', '18:00-23:00']],
  ['Closed', []],
])('reads the hours "%s"', (mon, expectedRanges) => {
  const { hours } = parseCells({ mon }).bar.fields;

  expect(hours.map(({ open, close }) => `${open}-${close}`)).toEqual(expectedRanges);
});

test.each([
  ['address', '#N/A', 'formula error'],
  ['postcode', 'W1D', 'UK postcode'],
  ['lat', 'north', 'expected a number'],
  ['lat', '53.48', 'Greater London'],
  ['price', '5', '<=4'],
  ['photos', 'javascript:alert(1)', 'http or https'],
  ['mon', '5pm-1am', '24-hour ranges'],
  ['mon', '17:00-late', '24-hour ranges'],
  ['mon', '17:00-25:00', '24-hour time'],
  ['mon', '5:00-11:00', 'ambiguous between am and pm'],
])('rejects %s "%s"', (column, value, message) => {
  expect(parseCells({ [column]: value })).toEqual({
    bar: null,
    errors: [{ line: 2, column, value, message: expect.stringContaining(message) }],
  });
});

test.each(Object.keys(REQUIRED_CELLS))('rejects an empty %s', (column) => {
  const { errors } = parseCells({ [column]: undefined });

  expect(errors).toEqual([{ line: 2, column, value: '', message: 'expected a value' }]);
});
