import { getEventConfirmationKey } from './eventConfirmations';
import { buildEvent } from '../../../../tests/support/builders';

const EVENTS = {
  draft: buildEvent({ status: 'draft', pushedAt: null }),
  upcoming: buildEvent(),
  ended: buildEvent({ startAt: new Date('2020-01-10T19:00:00Z') }),
  cancelled: buildEvent({ status: 'cancelled' }),
};

test.each([
  ['publish', 'draft', 'publish'],
  ['publish', 'cancelled', 'republish'],
  ['cancel', 'upcoming', 'unpublish'],
  ['cancel', 'ended', 'unpublishUnlisted'],
  ['archive', 'upcoming', 'unpublish'],
  ['archive', 'ended', 'unpublishUnlisted'],
  ['archive', 'draft', 'unpublishUnlisted'],
  ['archive', 'cancelled', 'unpublishUnlisted'],
] as const)('action %s on the %s event has the message "%s"', (type, eventName, expectedKey) => {
  const event = EVENTS[eventName];

  expect(getEventConfirmationKey({ type, fields: event }, event)).toBe(
    `editor.events.confirmations.${expectedKey}`,
  );
});

test.each([
  ['upcoming', { endAt: new Date('2999-01-01') }, 'editor.events.confirmations.change'],
  ['upcoming', { barId: 'bar-1' }, 'editor.events.confirmations.change'],
  ['upcoming', { title: 'Shaken Classics' }, null],
  ['ended', { barId: 'bar-1' }, null],
  ['draft', { barId: 'bar-1' }, null],
] as const)('saving the %s event with %j has the message %s', (eventName, edits, expectedKey) => {
  const event = EVENTS[eventName];
  const fields = { ...event, ...edits };

  expect(getEventConfirmationKey({ type: 'save', fields }, event)).toBe(expectedKey);
});
