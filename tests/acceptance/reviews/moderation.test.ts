import { screen, waitFor } from '@testing-library/react-native';

import { launchBarDetail, launchBarDetailAsMember, setConnected, waitForAuthors } from './helpers';
import { pressButton } from '../../support/app';
import { createBar, createReview, getDocument, listDocuments } from '../../support/documents';
import { adminFirestore } from '../../support/emulators';
import { createTestPhone } from '../../support/testPhone';
import { captureWarnings } from '../../support/warnings';

const REPORT_LABEL = 'Report the review by Gaz';
const BLOCK_LABEL = 'Block Gaz';

async function createOtherReview() {
  const bar = await createBar();
  return createReview({ barId: bar.id, userId: 'gaz', authorName: 'Gaz' });
}

test.each([REPORT_LABEL, BLOCK_LABEL])('"%s" opens Sign In for a guest', async (label) => {
  const review = await createOtherReview();
  await launchBarDetail(createTestPhone(), review.barId);

  await pressButton(label);

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

describe('Report', () => {
  test('marks the review as reported after confirmation', async () => {
    const review = await createOtherReview();
    await launchBarDetailAsMember(review.barId);

    await pressButton(REPORT_LABEL);
    await pressButton('Report review');

    expect(await screen.findByText('Thanks. An editor will take a look.')).toBeOnTheScreen();
    expect(await getDocument(`reviews/${review.id}`)).toMatchObject({ status: 'reported' });
  });

  test('is refused offline', async () => {
    const review = await createOtherReview();
    const { phone } = await launchBarDetailAsMember(review.barId);
    await waitForAuthors(['Gaz']);
    setConnected(phone, false);

    await pressButton(REPORT_LABEL);

    expect(await screen.findByText('You need a connection to report a review')).toBeOnTheScreen();
    expect(screen.queryByText('Report this review?')).not.toBeOnTheScreen();
  });

  test('of a deleted review closes the sheet and explains the failure', async () => {
    const review = await createOtherReview();
    await launchBarDetailAsMember(review.barId);
    await pressButton(REPORT_LABEL);
    await adminFirestore.doc(`reviews/${review.id}`).delete();
    captureWarnings();

    await pressButton('Report review');

    expect(await screen.findByText('That review has been removed.')).toBeOnTheScreen();
    expect(screen.queryByText('Report this review?')).not.toBeOnTheScreen();
  });
});

describe('Block', () => {
  test("removes only that author's review, without a connection", async () => {
    const { barId } = await createOtherReview();
    await createReview({ barId, authorName: 'Kenji' });
    const { phone } = await launchBarDetailAsMember(barId);
    await screen.findByText('Gaz');
    setConnected(phone, false);

    await pressButton(BLOCK_LABEL);
    await pressButton('Block member');

    await waitForAuthors(['Kenji']);
  });

  test('stores the blocked author on the server', async () => {
    const review = await createOtherReview();
    const { account } = await launchBarDetailAsMember(review.barId);

    await pressButton(BLOCK_LABEL);
    await pressButton('Block member');

    await waitFor(async () =>
      expect(await listDocuments(`users/${account.userId}/blockedUsers`)).toMatchObject([
        { blockedUserId: 'gaz', displayName: 'Gaz' },
      ]),
    );
  });
});
