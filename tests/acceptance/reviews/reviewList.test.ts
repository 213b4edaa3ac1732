import { fireEvent, screen } from '@testing-library/react-native';
import { getDocsFromServer } from 'firebase/firestore';

import { launchBarDetail, setConnected, waitForAuthors } from './helpers';
import { fetchReviewPage } from '../../../mobile/lib/api/reviews';
import { pressButton } from '../../support/app';
import { createBar, createReview } from '../../support/documents';
import { adminFirestore, createFirebaseClient } from '../../support/emulators';
import { createTestPhone } from '../../support/testPhone';
import { captureWarnings } from '../../support/warnings';

jest.mock('firebase/firestore', () => {
  const firestore = jest.requireActual('firebase/firestore');
  return { ...firestore, getDocsFromServer: jest.fn(firestore.getDocsFromServer) };
});

/** The reviews have equal createdAt, so only their ids order them: "Author 1" is last. */
async function createBarWithReviews(reviewCount: number) {
  const bar = await createBar();
  for (let number = 1; number <= reviewCount; number += 1) {
    const userId = `author-${String(number).padStart(2, '0')}`;
    await createReview({ barId: bar.id, userId, authorName: `Author ${number}` });
  }
  return bar;
}

/** Events that are fired on this element bubble to the list. */
function getListHeading() {
  return screen.getByRole('heading', { name: 'Reviews' });
}

describe('paging', () => {
  test('21 reviews with equal createdAt form pages of 20 and 1', async () => {
    const bar = await createBarWithReviews(21);
    const client = createFirebaseClient();

    const firstPage = await fetchReviewPage(client, bar.id, null);
    const secondPage = await fetchReviewPage(client, bar.id, firstPage.nextCursor);

    expect(firstPage.reviews).toHaveLength(20);
    expect(secondPage).toMatchObject({ reviews: [{ authorName: 'Author 1' }], nextCursor: null });
  });

  test('a malformed document does not end the paging', async () => {
    captureWarnings();
    const bar = await createBarWithReviews(21);
    await adminFirestore.doc(`reviews/${bar.id}_author-02`).update({ rating: 'five' });
    const client = createFirebaseClient();

    const firstPage = await fetchReviewPage(client, bar.id, null);
    const secondPage = await fetchReviewPage(client, bar.id, firstPage.nextCursor);

    expect(firstPage.reviews).toHaveLength(19);
    expect(secondPage.reviews).toMatchObject([{ authorName: 'Author 1' }]);
  });

  test('scrolling to the end loads the next page', async () => {
    const bar = await createBarWithReviews(21);
    await launchBarDetail(createTestPhone(), bar.id);
    await screen.findByText('Author 21');

    fireEvent.scroll(getListHeading(), {
      nativeEvent: {
        contentOffset: { x: 0, y: 1200 },
        contentSize: { width: 400, height: 2100 },
        layoutMeasurement: { width: 400, height: 900 },
      },
    });

    expect(await screen.findByText('Author 1')).toBeOnTheScreen();
  });

  test('"Show more reviews" shows a skeleton under the loaded reviews', async () => {
    const bar = await createBarWithReviews(21);
    await launchBarDetail(createTestPhone(), bar.id);
    await screen.findByText('Author 21');
    jest.mocked(getDocsFromServer).mockReturnValueOnce(new Promise(() => {}));

    await pressButton('Show more reviews');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.getByText('Author 21')).toBeOnTheScreen();
  });
});

test('a review shows its author, stars, visit date and text', async () => {
  const { id: barId } = await createBar();
  await createReview({
    barId,
    authorName: 'Kenji',
    rating: 5,
    visitDate: '2020-03-05',
    text: 'Superb ice.',
  });

  await launchBarDetail(createTestPhone(), barId);

  expect(await screen.findByLabelText('Kenji, 5 stars, Visited Thu 5 Mar 2020')).toBeOnTheScreen();
  expect(screen.getByText('Superb ice.')).toBeOnTheScreen();
});

test('reviews are listed newest first', async () => {
  const { id: barId } = await createBar();
  await createReview({
    barId,
    userId: 'a',
    authorName: 'Newer',
    createdAt: new Date('2026-02-02'),
  });
  await createReview({
    barId,
    userId: 'b',
    authorName: 'Older',
    createdAt: new Date('2026-02-01'),
  });

  await launchBarDetail(createTestPhone(), barId);

  await waitForAuthors(['Newer', 'Older']);
});

test('a reported review is listed and a hidden one is not', async () => {
  const { id: barId } = await createBar();
  await createReview({ barId, authorName: 'Reported Author', status: 'reported' });
  await createReview({ barId, authorName: 'Hidden Author', status: 'hidden' });

  await launchBarDetail(createTestPhone(), barId);

  await waitForAuthors(['Reported Author']);
});

test('a review that is posted while the screen is open appears', async () => {
  const bar = await createBarWithReviews(1);
  await launchBarDetail(createTestPhone(), bar.id);
  await waitForAuthors(['Author 1']);

  await createReview({ barId: bar.id, authorName: 'Kenji' });

  expect(await screen.findByText('Kenji')).toBeOnTheScreen();
});

test('pull to refresh shows an edited review', async () => {
  const bar = await createBarWithReviews(1);
  await launchBarDetail(createTestPhone(), bar.id);
  await waitForAuthors(['Author 1']);
  await adminFirestore.doc(`reviews/${bar.id}_author-01`).update({ text: 'Even better now.' });

  fireEvent(getListHeading(), 'refresh');

  expect(await screen.findByText('Even better now.')).toBeOnTheScreen();
});

describe('with a cached bar', () => {
  async function createCachedBar() {
    const bar = await createBarWithReviews(1);
    const phone = createTestPhone();
    await launchBarDetail(phone, bar.id);
    screen.unmount();
    return { bar, phone };
  }

  test('an offline launch shows the rating and the offline notice', async () => {
    const { bar, phone } = await createCachedBar();
    phone.connectivity.setConnected(false);

    await launchBarDetail(phone, bar.id);

    expect(screen.getByLabelText('Rated 4.0 from 1 rating')).toBeOnTheScreen();
    expect(screen.getByText('Reviews need a connection')).toBeOnTheScreen();
  });

  test('reconnecting loads the reviews', async () => {
    const { bar, phone } = await createCachedBar();
    phone.connectivity.setConnected(false);
    await launchBarDetail(phone, bar.id);

    setConnected(phone, true);

    await waitForAuthors(['Author 1']);
  });

  test('Retry loads the reviews after a failed request', async () => {
    const { bar, phone } = await createCachedBar();
    captureWarnings();
    jest.mocked(getDocsFromServer).mockRejectedValueOnce({ code: 'resource-exhausted' });
    await launchBarDetail(phone, bar.id);
    await screen.findByText('Reviews didn’t load');

    await pressButton('Retry');

    await waitForAuthors(['Author 1']);
  });
});
