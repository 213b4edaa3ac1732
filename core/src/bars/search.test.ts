import { createBarSearch, hasMatches } from './search';
import { buildBar } from '../../../tests/support/builders';

function searchNames(names, query) {
  const search = createBarSearch(names.map((name) => buildBar({ name })));
  return search(query).nameMatches.map(({ name }) => name);
}

test.each([
  ['herons', "Heron's Rest"],
  ['heron’s', "Heron's Rest"],
  ['REST her', "Heron's Rest"],
  ['cafe', 'Café Lumière'],
  ['lumiére', 'Café Lumière'],
  ['salt and smoke', 'Salt & Smoke'],
  ['salt&smoke', 'Salt and Smoke'],
  ['salt smoke', 'Salt + Smoke'],
  ['half light', 'Half-Light'],
  ['月', '月光'],
  ['the juniper bar', 'Juniper'],
])('"%s" matches %s', (query, name) => {
  expect(searchNames([name, 'Third Shift'], query)).toEqual([name]);
});

test.each([
  ['a substituted', 'janiper'],
  ['a missing', 'junper'],
  ['an extra', 'junniper'],
  ['a transposed', 'juinper'],
])('matches a term with %s letter', (_, query) => {
  expect(searchNames(['Juniper', 'Third Shift'], query)).toEqual(['Juniper']);
});

test.each([
  ['two typos in a term', 'janipor'],
  ['a typo in a three-letter term', 'jin'],
  ['a typo in a number', '1921'],
  ['one term that no bar has', 'juniper rooftop'],
  ['only punctuation', '(*'],
  ['only a stop word', 'the'],
  ['100,000 characters', 'x'.repeat(100_000)],
])('a query with %s matches nothing', (_, query) => {
  const search = createBarSearch([buildBar({ name: 'Juniper Gin 1920' })]);

  expect(hasMatches(search(query))).toBe(false);
});

test('omits typo matches when a bar matches exactly', () => {
  expect(searchNames(['Swift Half', 'Third Shift'], 'shift')).toEqual(['Third Shift']);
});

test('reports a match that spans the name and a tag as a tag match', () => {
  const bar = buildBar({ name: 'Juniper', tags: ['live jazz', 'rooftop'] });

  expect(createBarSearch([bar])('juniper roof')).toEqual({ nameMatches: [], tagMatches: [bar] });
});

test('returns a bar once when several of its terms match', () => {
  expect(searchNames(['Rum Runner'], 'ru')).toEqual(['Rum Runner']);
});

test('an empty catalog matches nothing', () => {
  expect(searchNames([], 'juniper')).toEqual([]);
});
