import { screen } from '@testing-library/react-native';

import {
  launchBarDetail,
  launchBarDetailAsMember,
  launchWithOwnReview,
  saveReview,
  selectRating,
  setConnected,
  TEXT_LABEL,
  waitForAuthors,
  waitForTextRemoval,
} from './helpers';
import { Avatar } from '../../../mobile/components/Avatar';
import { fillField, pressButton } from '../../support/app';
import { createBar, createReview, getDocument, listDocuments } from '../../support/documents';
import { adminFirestore } from '../../support/emulators';
import { createMemberPhone } from '../../support/testPhone';

const DRAFT_TITLE = 'Your review wasn’t posted';

test('the own review is marked and listed once, before a newer review', async () => {
  const { bar } = await launchWithOwnReview({ createdAt: new Date('2026-02-01') });

  await createReview({ barId: bar.id, authorName: 'Kenji', createdAt: new Date('2026-02-02') });

  await waitForAuthors(['Maya', 'Kenji']);
  expect(screen.getByText('Your review')).toBeOnTheScreen();
});

test("the own review shows the profile's current name and avatar", async () => {
  const avatarUrl = 'data:image/jpeg;base64,/9j/4AAQ';
  const bar = await createBar();
  const { phone, account } = await createMemberPhone({ displayName: 'Current Name', avatarUrl });
  await createReview({ barId: bar.id, userId: account.userId, authorName: 'Previous Name' });

  await launchBarDetail(phone, bar.id);

  await waitForAuthors(['Current Name']);
  expect(screen.UNSAFE_getByType(Avatar).props.avatarUrl).toBe(avatarUrl);
});

test('the author of a hidden review is told that it is hidden', async () => {
  await launchWithOwnReview({ status: 'hidden' });

  expect(screen.getByText(/^An editor has hidden this review/)).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the review', async () => {
  await launchWithOwnReview();
  await pressButton('Delete your review');

  await pressButton('Cancel');

  await waitForAuthors(['Maya']);
  expect(screen.queryByText('Delete your review?')).not.toBeOnTheScreen();
});

describe('a review that is saved offline', () => {
  async function saveReviewOffline() {
    const bar = await createBar();
    const { phone } = await launchBarDetailAsMember(bar.id);
    setConnected(phone, false);
    await pressButton('Rate this bar');
    await selectRating(5);
    await fillField(TEXT_LABEL, 'No signal down here.');
    await saveReview();
    return phone;
  }

  test('shows at once with the pending mark', async () => {
    await saveReviewOffline();

    expect(screen.getByText('No signal down here.')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  test('reaches the server on reconnect', async () => {
    const phone = await saveReviewOffline();

    setConnected(phone, true);

    await waitForTextRemoval('Pending');
    expect(await listDocuments('reviews')).toMatchObject([
      { rating: 5, text: 'No signal down here.' },
    ]);
  });
});

describe('a review that is deleted offline', () => {
  async function deleteReviewOffline() {
    const { phone, review } = await launchWithOwnReview();
    setConnected(phone, false);
    await pressButton('Delete your review');
    await pressButton('Delete review');
    return { phone, review };
  }

  test('is replaced by a notice with the pending mark', async () => {
    await deleteReviewOffline();

    await waitForAuthors([]);
    expect(screen.getByText('Deleting your review')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  test('leaves the server on reconnect', async () => {
    const { phone, review } = await deleteReviewOffline();

    setConnected(phone, true);

    await waitForTextRemoval('Deleting your review');
    expect(await getDocument(`reviews/${review.id}`)).toBeUndefined();
  });
});

describe('an edit that the server rejects', () => {
  async function saveRejectedEdit() {
    const { bar } = await launchWithOwnReview({ text: 'Original text.' });
    // Without a tombstone, the phone keeps the bar that the server treats as archived.
    await adminFirestore.doc(`bars/${bar.id}`).update({ status: 'archived' });
    await pressButton('Edit your review');
    await fillField(TEXT_LABEL, 'Rejected text.');
    await saveReview();
    await screen.findByText(DRAFT_TITLE);
  }

  test('is offered back as a draft that pre-fills the editor', async () => {
    await saveRejectedEdit();

    await pressButton('Open draft');

    expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue('Rejected text.');
  });

  test('can be discarded, which keeps the posted review', async () => {
    await saveRejectedEdit();

    await pressButton('Discard draft');
    await pressButton('Discard');

    await waitForTextRemoval(DRAFT_TITLE);
    expect(screen.getByText('Original text.')).toBeOnTheScreen();
  });
});
