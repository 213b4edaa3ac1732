import { planRequestSchema } from './planRequest';

const REQUEST = { barIds: ['a', 'b'], date: '2027-01-08', startMinute: 1140, stayMinutes: 60 };

test('planRequestSchema accepts a valid request', () => {
  expect(planRequestSchema.parse(REQUEST)).toEqual(REQUEST);
});

test.each([
  ['barIds', ['a']],
  ['barIds', ['a', 'b', 'c', 'd', 'e', 'f', 'g']],
  ['date', '2027-02-30'],
  ['startMinute', 1440],
  ['stayMinutes', 0],
])('planRequestSchema rejects %s %j', (field, value) => {
  const { error } = planRequestSchema.safeParse({ ...REQUEST, [field]: value });

  expect(error.issues).toMatchObject([{ path: [field] }]);
});
