import { httpUrlSchema, idSchema, instantSchema } from './common';

test.each([
  ['bar-1_member-1', true],
  ['', false],
  ['bars/1', false],
  ['..', false],
  ['__name__', false],
])('idSchema success for "%s" is %s', (id, expected) => {
  expect(idSchema.safeParse(id).success).toBe(expected);
});

test.each([
  ['https://example.com/tickets?id=1', true],
  ['http://example.com', true],
  ['javascript:alert(1)', false],
  ['example.com', false],
  ['https://', false],
  ['https://example.com/a b', false],
])('httpUrlSchema success for "%s" is %s', (url, expected) => {
  expect(httpUrlSchema.safeParse(url).success).toBe(expected);
});

describe('instantSchema', () => {
  const instant = new Date('2027-01-08T19:00:00Z');

  test.each([
    ['a Date', instant],
    ['an ISO string', '2027-01-08T19:00:00.000Z'],
    ['an ISO string with an offset', '2027-01-08T20:00:00+01:00'],
    ['a Firestore Timestamp', { toDate: () => instant }],
  ])('reads %s', (_, value) => {
    expect(instantSchema.parse(value)).toEqual(instant);
  });

  test.each(['tomorrow', '', 0, null])('rejects %j', (value) => {
    expect(instantSchema.safeParse(value).success).toBe(false);
  });
});
