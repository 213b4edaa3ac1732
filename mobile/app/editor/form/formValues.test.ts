import { mergeEdits, parseLatLng } from './formValues';

test.each([
  ['-0.1353', -0.1353],
  [' -0,1353 ', -0.1353],
  ['−0.1353', -0.1353],
  ['0', 0],
  [' ', null],
  ['-', NaN],
  ['0.13 W', NaN],
])('parseLatLng reads lng "%s" as %s', (lng, expectedLng) => {
  expect(parseLatLng({ lat: '51.5', lng })).toEqual({ lat: 51.5, lng: expectedLng });
});

describe('mergeEdits', () => {
  const baseValues = { name: 'Cordial', tags: ['Gin', 'Jazz'] };

  test('takes the latest value of a field that was not edited', () => {
    const editedValues = { name: 'Cordial Club', tags: ['Gin', 'Jazz'] };
    const latestValues = { name: 'Cordial', tags: ['Rum'] };

    expect(mergeEdits(baseValues, editedValues, latestValues)).toEqual({
      name: 'Cordial Club',
      tags: ['Rum'],
    });
  });

  test('keeps the whole edited list when both sides changed it', () => {
    const editedValues = { name: 'Cordial', tags: ['Jazz'] };
    const latestValues = { name: 'Cordial', tags: ['Gin', 'Jazz', 'Rum'] };

    expect(mergeEdits(baseValues, editedValues, latestValues).tags).toEqual(['Jazz']);
  });
});
