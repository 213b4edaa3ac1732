import { getCoverUrlsByNeighbourhoodId } from './coverPhotos';
import { buildBar } from '../../../tests/support/builders';

test('the cover is the first photo of the top-rated bar that has one', () => {
  const bars = [
    buildBar({ ratingSum: 3, ratingCount: 1, photoUrls: ['three-stars.jpg'] }),
    buildBar({ ratingSum: 5, ratingCount: 1, photoUrls: [] }),
    buildBar({ ratingSum: 4, ratingCount: 1, photoUrls: ['four-stars.jpg'] }),
  ];

  expect(getCoverUrlsByNeighbourhoodId(bars).get('soho')).toBe('four-stars.jpg');
});
