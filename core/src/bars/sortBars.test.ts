import { sortBars } from './sortBars';
import { buildBar } from '../../../tests/support/builders';

test('sorts nearest first, with the distance from origin', () => {
  const farBar = buildBar({ lat: 51.52, lng: 0 });
  const nearBar = buildBar({ lat: 51.51, lng: 0 });

  expect(sortBars([farBar, nearBar], { lat: 51.5, lng: 0 })).toEqual([
    { bar: nearBar, distanceKm: expect.closeTo(1.112) },
    { bar: farBar, distanceKm: expect.closeTo(2.224) },
  ]);
});

test.each([
  ['the higher average', { ratingSum: 5, ratingCount: 1 }, { ratingSum: 40, ratingCount: 10 }],
  ['the higher count', { ratingSum: 8, ratingCount: 2 }, { ratingSum: 4, ratingCount: 1 }],
  ['a rated bar', { ratingSum: 1, ratingCount: 1 }, { ratingSum: 0, ratingCount: 0 }],
  ['the earlier name, ignoring case and accents,', { name: 'écru' }, { name: 'Fable' }],
])('without an origin, sorts %s first', (_, firstFields, secondFields) => {
  const firstBar = buildBar(firstFields);
  const secondBar = buildBar(secondFields);

  expect(sortBars([secondBar, firstBar], null)).toEqual([
    { bar: firstBar, distanceKm: null },
    { bar: secondBar, distanceKm: null },
  ]);
});
