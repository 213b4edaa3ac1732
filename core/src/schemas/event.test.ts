import { eventFieldsSchema, eventSchema } from './event';
import { buildEvent } from '../../../tests/support/builders';

test.each([
  ['endAt', '2027-01-15T19:00:00Z'],
  ['endAt', '2027-01-15T18:00:00Z'],
  ['endAt', '2072-01-15T21:00:00Z'],
  ['title', ' '],
  ['category', 'tasting'],
  ['ticketUrl', 'javascript:alert(1)'],
  ['imageUrl', 'file:///photo.jpg'],
])('eventFieldsSchema rejects %s %j', (field, value) => {
  const event = buildEvent({ startAt: new Date('2027-01-15T19:00Z'), [field]: value });

  expect(eventFieldsSchema.safeParse(event).error.issues).toMatchObject([{ path: [field] }]);
});

test('eventSchema restores an event from its JSON', () => {
  const event = buildEvent();

  expect(eventSchema.parse(JSON.parse(JSON.stringify(event)))).toEqual(event);
});
