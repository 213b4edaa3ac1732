import { EMPTY_BAR_FILTERS } from './filters';
import { findBars } from './findBars';
import { createBarSearch } from './search';
import { buildBar, buildDailyHours, SOHO_POSITION } from '../../../tests/support/builders';

const E1_POSITION = { lat: 51.517, lng: -0.06 };

function runFindBars(bars, { filters = {}, ...overrides } = {}) {
  const result = findBars({
    bars,
    search: createBarSearch(bars),
    query: '',
    filters: { ...EMPTY_BAR_FILTERS, ...filters },
    savedBarIds: new Set(['saved-bar']),
    londonTime: { date: '2027-01-08', weekday: 5, minuteOfDay: 20 * 60 },
    userPosition: SOHO_POSITION,
    ...overrides,
  });
  return { ...result, names: result.results.map(({ bar }) => bar.name) };
}

test('a blank query lists every bar, nearest first', () => {
  const bars = [buildBar({ name: 'East', ...E1_POSITION }), buildBar({ name: 'West' })];

  expect(runFindBars(bars, { query: '  ' }).names).toEqual(['West', 'East']);
});

test('a userPosition far from London counts as unknown', () => {
  const { results } = runFindBars([buildBar()], { userPosition: { lat: 48.86, lng: 2.35 } });

  expect(results[0].distanceKm).toBeNull();
});

test('a name match precedes a nearer tag match', () => {
  const bars = [
    buildBar({ name: 'Tagged', tags: ['rum'] }),
    buildBar({ name: 'Unrelated' }),
    buildBar({ name: 'Rum Store', tags: ['rum'], ...E1_POSITION }),
  ];

  expect(runFindBars(bars, { query: 'rum' }).names).toEqual(['Rum Store', 'Tagged']);
});

describe('filters', () => {
  test.each([
    [{ neighbourhoodId: 'soho' }, { neighbourhoodId: 'soho' }, { neighbourhoodId: 'mayfair' }],
    [{ isOpenNow: true }, {}, { hours: buildDailyHours('21:00', '02:00') }],
    [{ isOpenAfterMidnight: true }, {}, { hours: buildDailyHours('17:00', '00:00') }],
    [{ isSavedOnly: true }, { id: 'saved-bar' }, {}],
    [{ priceLevels: [1, 3] }, { priceLevel: 3 }, { priceLevel: 2 }],
    [{ tags: ['Gin'] }, { tags: ['gin'] }, { tags: ['Ginger'] }],
    [{ tags: ['rum', 'gin'] }, { tags: ['gin'] }, { tags: ['agave'] }],
    [{ tags: ['gin'], priceLevels: [1] }, { tags: ['gin'], priceLevel: 1 }, { tags: ['gin'] }],
  ])('%j keeps only the matching bar', (filters, includedFields, excludedFields) => {
    const bars = [
      buildBar({ name: 'Included', ...includedFields }),
      buildBar({ name: 'Excluded', ...excludedFields }),
    ];

    expect(runFindBars(bars, { filters }).names).toEqual(['Included']);
  });

  test('apply to search matches', () => {
    const bars = [buildBar({ name: 'Juniper', priceLevel: 2 })];

    const { names } = runFindBars(bars, { query: 'juniper', filters: { priceLevels: [4] } });

    expect(names).toEqual([]);
  });
});

describe('postcodes', () => {
  test.each(['E1', 'E1 6', 'E1 6A', 'e16an'])('"%s" sorts every bar from E1', (query) => {
    const bars = [buildBar({ name: 'West' }), buildBar({ name: 'East', ...E1_POSITION })];

    expect(runFindBars(bars, { query })).toMatchObject({
      names: ['East', 'West'],
      outcode: { outcode: 'E1' },
      isUnknownPostcode: false,
    });
  });

  test('a bar named after the outcode precedes nearer bars', () => {
    const bars = [buildBar({ name: 'East', ...E1_POSITION }), buildBar({ name: 'E1 Social' })];

    expect(runFindBars(bars, { query: 'e1' }).names).toEqual(['E1 Social', 'East']);
  });

  test.each([
    ['M1 1AE', true],
    ['EC1JS', true],
    ['B52', false],
    ['nothing', false],
  ])('isUnknownPostcode for "%s" is %s', (query, expected) => {
    const bars = [buildBar({ name: 'B52 Lounge' })];

    expect(runFindBars(bars, { query }).isUnknownPostcode).toBe(expected);
  });
});
