import { parseBars } from './parseBars';

const HEADER = 'name,address,postcode,lat,lng,mon,tue';
const CAFE_ROW = 'Café Sorrel,1 Frith Street,W1D 5LW,51.5134,-0.1316,17:00-01:00,closed';
const JUNIPER_ROW = 'Juniper,9 Beak Street,W1F 9RL,51.5121,-0.1386,16:00-23:00,';
const CLEAN_CSV = [HEADER, CAFE_ROW, JUNIPER_ROW].join('\n');

function parseLines(...lines) {
  return parseBars(lines.join('\n'));
}

test.each([
  ['commas', CLEAN_CSV],
  ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['quoted values', CLEAN_CSV.replace(/[^,\n]+/g, '"$&"')],
  ['header case and spaces', CLEAN_CSV.replace('postcode,lat', ' Post Code , LATITUDE')],
  ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,,,,,,\n')],
  ['an empty first column', CLEAN_CSV.replace(/^/gm, ',')],
  ['an empty last column', CLEAN_CSV.replace(/$/gm, ',')],
  ['an omitted last cell', CLEAN_CSV.replace(/,$/, '')],
  ['a title', `Our "best" bars; by name, 2027\n\n${CLEAN_CSV}`],
  ['non-breaking spaces', CLEAN_CSV.replaceAll(' ', '\u00a0')],
  ['a control character', CLEAN_CSV.replace('Juniper', 'Juniper\0')],
  ['decomposed accents', CLEAN_CSV.normalize('NFD')],
])('reads a file with %s', (_, text) => {
  expect(parseBars(text).bars).toMatchObject([
    { fields: { name: 'Café Sorrel', lat: 51.5134, hours: [{ day: 1, open: '17:00' }] } },
    { fields: { name: 'Juniper', lat: 51.5121, hours: [{ day: 1, open: '16:00' }] } },
  ]);
});

test.each([
  ['no content', '', 'no header row'],
  ['only a header', HEADER, 'no rows below its header'],
  [
    'missing columns',
    'name,address,postcode',
    'line 1: the header lacks required columns: lat, lng',
  ],
  ['a repeated column', `${HEADER},Latitude`, 'line 1: the header has column lat more than once'],
  ['an unclosed quote', `${HEADER}\n"${CAFE_ROW}`, /Quote Not Closed.*line 2/],
  [
    'an unquoted delimiter',
    `${HEADER}\n${JUNIPER_ROW.replace('16:00', '12:00-15:00, 16:00')}`,
    'line 2, column 8, value "": more cells than headings',
  ],
])('rejects a file with %s', (_, text, message) => {
  expect(() => parseBars(text)).toThrow(message);
});

test('reports the line, column and value of every invalid cell', () => {
  const text = CLEAN_CSV.replace('51.5134,-0.1316', 'north,').replace('W1F 9RL', 'Soho');

  expect(() => parseBars(text)).toThrow(
    [
      'line 2, column lat, value "north": expected a number',
      'line 2, column lng, value "": expected a value',
      'line 3, column postcode, value "Soho": expected a UK postcode such as "W1D 4HS"',
      'invalid rows: 2; nothing was written',
    ].join('\n'),
  );
});

test('line numbers count a title, empty rows and line breaks in a value', () => {
  const multilineRow = CAFE_ROW.replace('1 Frith Street', '"Unit 2\r\n1 Frith Street"');

  const { bars } = parseLines('Bars', HEADER, multilineRow, '', JUNIPER_ROW);

  expect(bars.map(({ line }) => line)).toEqual([3, 6]);
});

test('lists unrecognised headings', () => {
  const { ignoredHeadings } = parseLines(`${HEADER},Notes`, `${CAFE_ROW},Phone first`);

  expect(ignoredHeadings).toEqual(['Notes']);
});

test('omits and counts a repeated row', () => {
  expect(parseLines(HEADER, CAFE_ROW, CAFE_ROW)).toMatchObject({
    bars: [{ line: 2 }],
    repeatedRowCount: 1,
  });
});

test('rejects a repeated name and postcode with other values', () => {
  const conflictingRow = CAFE_ROW.replace('Café', 'CAFE').replace('17:00', '18:00');

  expect(() => parseLines(HEADER, CAFE_ROW, conflictingRow)).toThrow(
    'line 3, column name, value "CAFE Sorrel": line 2 has the same name and postcode',
  );
});
