import { screen, waitFor } from '@testing-library/react-native';

import { FAKE_PUSH_TOKEN } from '../../../dev/standIns/fakePushGateway';
import { createFirestorePushGateway } from '../../../mobile/lib/notifications/firestorePushGateway';
import { runBackgroundSync } from '../../../mobile/lib/sync/backgroundSync';
import { launchApp, launchAsMember, restartApp } from '../../support/app';
import { createDraftBar, createEvent, getDocument, listDocuments } from '../../support/documents';
import { waitForPushJobs } from '../../support/pushJobs';
import { createMemberPhone, type createTestPhone } from '../../support/testPhone';
import { createTestEditor } from '../../support/testUsers';

type TestPhone = ReturnType<typeof createTestPhone>;

/** Each call is a new process, whose gateway remembers nothing but its stored token. */
function attachRealGateway(phone: TestPhone) {
  return { ...phone, pushGateway: createFirestorePushGateway(phone) };
}

async function launchRegisteredPhone() {
  const { phone, account } = await createMemberPhone();
  await launchApp(attachRealGateway(phone));
  await waitFor(async () => expect(await listDocuments('deviceTokens')).toHaveLength(1));
  return { phone, account };
}

async function publishBars(...names: string[]) {
  const editor = await createTestEditor();
  for (const name of names) {
    await editor.api.publishBar({ barId: (await createDraftBar({ name })).id });
  }
  await waitForPushJobs();
}

function expectPresentedTitles(phone: TestPhone, expectedTitles: string[]) {
  return waitFor(() =>
    expect(phone.notifications.getPresentedNotifications().map(({ title }) => title)).toEqual(
      expectedTitles,
    ),
  );
}

function waitForReceipt({ userId }: { userId: string }) {
  return waitFor(async () =>
    expect(await listDocuments(`users/${userId}/pushMessages`)).toMatchObject([
      { receivedAt: expect.anything() },
    ]),
  );
}

describe('acceptance check 7: new bar push', () => {
  test('the device receives one push', async () => {
    const { phone, account } = await launchRegisteredPhone();

    await publishBars('Cordial');
    await waitForReceipt(account);

    await expectPresentedTitles(phone, ['New bar: Cordial']);
  });

  test('tapping it opens Bar Detail', async () => {
    const { phone } = await launchRegisteredPhone();
    await publishBars('Cordial');
    await expectPresentedTitles(phone, ['New bar: Cordial']);

    phone.notifications.openNotification(phone.notifications.getPresentedNotifications()[0].id);

    expect(await screen.findByRole('heading', { name: 'Cordial' })).toBeOnTheScreen();
  });
});

test('a received push is not presented again after a restart', async () => {
  const { phone, account } = await launchRegisteredPhone();
  await publishBars('First');
  await waitForReceipt(account);

  await restartApp(attachRealGateway(phone));
  await publishBars('Second');

  await expectPresentedTitles(phone, ['New bar: First', 'New bar: Second']);
});

test('a backlog of four new bars is presented as one summary at launch', async () => {
  const { phone } = await launchRegisteredPhone();
  screen.unmount();
  await publishBars('A', 'B', 'C', 'D');

  await launchApp(attachRealGateway(phone));

  await expectPresentedTitles(phone, ['4 new in Bramble']);
});

test('runBackgroundSync presents a push while the app is closed', async () => {
  const { phone } = await launchRegisteredPhone();
  screen.unmount();
  await publishBars('Cordial');

  await runBackgroundSync(attachRealGateway(phone));

  await expectPresentedTitles(phone, ['New bar: Cordial']);
});

test("the gateway's token is registered for the signed-in member", async () => {
  const { account } = await launchAsMember();

  await waitFor(async () =>
    expect(await getDocument(`deviceTokens/${FAKE_PUSH_TOKEN}`)).toMatchObject({
      userId: account.userId,
      platform: 'ios',
    }),
  );
});

test('tapping an event push opens Event Detail', async () => {
  const event = await createEvent();
  const { phone } = await launchAsMember();

  phone.pushGateway.emitOpen({ screen: 'event', eventId: event.id });

  expect(await screen.findByRole('heading', { name: event.title })).toBeOnTheScreen();
});
