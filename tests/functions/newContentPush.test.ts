import { runConcurrently } from '../support/callables';
import { createDraftBar, createDraftEvent } from '../support/documents';
import { createSubscriber, getDeliveredMessages } from '../support/pushJobs';
import { createTestEditor, type TestUser } from '../support/testUsers';

const ITEM_ID = 'item-1';

let editor: TestUser;

describe.each([
  {
    type: 'newBar',
    collection: 'bars',
    toggle: 'notifyNewBars',
    createDraft: () => createDraftBar({ id: ITEM_ID, name: 'Juniper' }),
    publishItem: () => editor.api.publishBar({ barId: ITEM_ID }),
  },
  {
    type: 'newEvent',
    collection: 'events',
    toggle: 'notifyNewEvents',
    createDraft: () => createDraftEvent({ id: ITEM_ID, title: 'Juniper' }),
    publishItem: () => editor.api.publishEvent({ eventId: ITEM_ID }),
  },
])('$type', ({ type, collection, toggle, createDraft, publishItem }) => {
  beforeEach(async () => {
    editor = await createTestEditor();
    await createDraft();
  });

  test(`is sent to a member with only ${toggle} on`, async () => {
    const member = await createSubscriber({
      notifyNewBars: false,
      notifyNewEvents: false,
      [toggle]: true,
    });

    await publishItem();

    expect(await getDeliveredMessages(member)).toMatchObject([
      { type, itemId: ITEM_ID, itemName: 'Juniper' },
    ]);
  });

  test(`is not sent to a member with ${toggle} off`, async () => {
    const member = await createSubscriber({ [toggle]: false });

    await publishItem();

    expect(await getDeliveredMessages(member)).toEqual([]);
  });

  test('is not sent again when the item is archived and published again', async () => {
    const member = await createSubscriber();
    await publishItem();
    await editor.api.archive({ collection, id: ITEM_ID });

    await publishItem();

    expect(await getDeliveredMessages(member)).toHaveLength(1);
  });

  test('is sent once when the item is published five times concurrently', async () => {
    const member = await createSubscriber();

    await runConcurrently(5, publishItem);

    expect(await getDeliveredMessages(member)).toHaveLength(1);
  });
});
