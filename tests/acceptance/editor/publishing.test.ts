import { screen } from '@testing-library/react-native';

import { confirmPublish, expectFieldError, openForm, pressSave, spyOnFetch } from './helpers';
import { doublePressButton, fillField, pressButton } from '../../support/app';
import {
  createBar,
  createDraftBar,
  createDraftEvent,
  createFollowedEvent,
  getBar,
  getEvent,
  listDocuments,
} from '../../support/documents';
import { createSubscriber, getDeliveredMessages } from '../../support/pushJobs';

test('the confirmation of a first publish says who is notified', async () => {
  await createDraftBar({ name: 'Cordial' });
  await openForm('Bars', 'Cordial');

  await pressButton('Publish');

  expect(
    await screen.findByText('Members who have “New bars” turned on will get one notification.'),
  ).toBeOnTheScreen();
});

test('the push of a first publish carries the unsaved edits', async () => {
  const subscriber = await createSubscriber();
  await createDraftBar({ name: 'Cordial' });
  await openForm('Bars', 'Cordial');
  await fillField('Name', 'Cordial Club');

  await confirmPublish();

  await screen.findByText('Published to the guide');
  expect(await getDeliveredMessages(subscriber)).toMatchObject([
    { type: 'newBar', itemName: 'Cordial Club' },
  ]);
});

test('a double tap on the confirmation calls each function once', async () => {
  await createDraftBar({ name: 'Cordial' });
  await openForm('Bars', 'Cordial');
  await fillField('Name', 'Cordial Club');
  await pressButton('Publish');
  const fetchSpy = spyOnFetch();

  await doublePressButton('Publish now');

  await screen.findByText('Published to the guide');
  const callableNames = fetchSpy.mock.calls.map(([url]) => String(url).split('/').at(-1));
  expect(callableNames).toEqual(['saveBar', 'publishBar']);
});

test('dismissing the confirmation neither saves nor publishes', async () => {
  const bar = await createDraftBar({ name: 'Cordial' });
  await openForm('Bars', 'Cordial');
  await fillField('Name', 'Cordial Club');

  await pressButton('Publish');
  await pressButton('Not now');

  expect(screen.queryByText('Ready to publish?')).toBeNull();
  expect(await getBar(bar.id)).toMatchObject({ name: 'Cordial', status: 'draft' });
});

test('re-publishing an unedited bar saves nothing and notifies nobody', async () => {
  const subscriber = await createSubscriber();
  const bar = await createBar({ status: 'archived' });
  await openForm('Bars', bar.name);

  await pressButton('Publish');
  await screen.findByText('This bar has been announced before, so nobody will be notified.');
  await pressButton('Publish now');

  await screen.findByText('Published to the guide');
  expect(await getBar(bar.id)).toMatchObject({ status: 'published', revision: 1 });
  expect(await getDeliveredMessages(subscriber)).toEqual([]);
});

test('archiving a bar notifies nobody', async () => {
  const subscriber = await createSubscriber();
  const bar = await createBar();
  await openForm('Bars', bar.name);

  await pressButton('Archive');
  await screen.findByText(/Nobody will be notified\.$/);
  await pressButton('Archive now');

  await screen.findByText('Moved to the archive');
  expect(await getBar(bar.id)).toMatchObject({ status: 'archived' });
  expect(await getDeliveredMessages(subscriber)).toEqual([]);
});

test.each([
  ['Cancel event', 'Yes, cancel it', 'Event cancelled', 'cancelled'],
  ['Archive', 'Archive now', 'Moved to the archive', 'archived'],
])(
  '"%s" notifies the followers of an upcoming event',
  async (label, confirmLabel, toast, status) => {
    const subscriber = await createSubscriber();
    const event = await createFollowedEvent(subscriber.userId);
    await openForm('Events', event.title);

    await pressButton(label);
    await screen.findByText(/its followers will be told that it’s cancelled/);
    await pressButton(confirmLabel);

    await screen.findByText(toast);
    expect(await getEvent(event.id)).toMatchObject({ status });
    expect(await getDeliveredMessages(subscriber)).toMatchObject([{ type: 'eventCancelled' }]);
  },
);

test('saving a new venue for a published event asks before notifying its followers', async () => {
  const subscriber = await createSubscriber();
  const event = await createFollowedEvent(subscriber.userId);
  await openForm('Events', event.title);
  await fillField('Another venue', 'Victoria Park');

  await pressSave();
  await screen.findByText('Its followers will be told that the time or venue has changed.');
  await pressButton('Save and notify');

  await screen.findByText('Changes saved');
  expect(await getDeliveredMessages(subscriber)).toMatchObject([{ type: 'eventChanged' }]);
});

test('an event that is refused for its missing venue publishes once that is filled in', async () => {
  await openForm('Events', 'New event');
  await fillField('Title', 'Agave Nights');
  await confirmPublish();
  await expectFieldError('Another venue', 'A published event needs a venue.');

  await fillField('Another venue', 'Victoria Park');
  await expectFieldError('Another venue', undefined);
  await confirmPublish();

  await screen.findByText('Published to the guide');
  expect(await listDocuments('events')).toMatchObject([{ status: 'published', revision: 2 }]);
});

test('publishing an event that has ended shows the refusal under its end', async () => {
  const event = await createDraftEvent({ startAt: new Date('2020-01-10T19:00:00Z') });
  await openForm('Events', event.title);

  await confirmPublish();

  await expectFieldError('Ends', 'That event has already ended.');
});
