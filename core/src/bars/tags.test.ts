import { getPopularTags } from './tags';
import { buildBar } from '../../../tests/support/builders';

test('getPopularTags sorts by usage count, then alphabetically', () => {
  const bars = [buildBar({ tags: ['Rum', 'tiki'] }), buildBar({ tags: ['tiki', 'agave'] })];

  expect(getPopularTags(bars)).toEqual(['tiki', 'agave', 'Rum']);
});

test('getPopularTags merges tags that differ only in case', () => {
  const bars = [buildBar({ tags: ['Agave', 'Gin'] }), buildBar({ tags: ['gin'] })];

  expect(getPopularTags(bars)).toEqual(['Gin', 'Agave']);
});
