import { findOutcode, findOutcodeOfPrefix, isPostcodeLike } from './postcodes';

describe('findOutcode', () => {
  test.each([
    ['w1u1bw', 'W1U'],
    ['E16AN', 'E1'],
    ['E16', 'E16'],
    ['E161AA', 'E16'],
    ['W1', 'W1'],
    [' sw1a  1aa ', 'SW1A'],
  ])('"%s" is in %s', (query, expected) => {
    expect(findOutcode(query).outcode).toBe(expected);
  });

  test('returns the centroid of the district', () => {
    expect(findOutcode('BR1')).toEqual({ outcode: 'BR1', lat: 51.4126, lng: 0.0213 });
  });

  test.each(['EC1JS', 'M1 1AE', 'W1D 4', 'W1 S', 'W1D 4HSS', 'constructor', ''])(
    '"%s" is not found',
    (query) => {
      expect(findOutcode(query)).toBeNull();
    },
  );
});

test.each([
  ['W1D 4', 'W1D'],
  ['w1d4h', 'W1D'],
  ['E1 6', 'E1'],
  ['E16A', 'E1'],
])('findOutcodeOfPrefix("%s") is %s', (query, expected) => {
  expect(findOutcodeOfPrefix(query).outcode).toBe(expected);
});

test.each([
  ['M1 1AE', true],
  ['ec1js', true],
  ['ZZ9', true],
  ['heron', false],
  ['No 11', false],
  ['E1 Social', false],
])('isPostcodeLike("%s") is %s', (query, expected) => {
  expect(isPostcodeLike(query)).toBe(expected);
});
