import { buildReview } from '../support/builders';
import {
  createAccount,
  createBar,
  createReview,
  getDocument,
  listDocuments,
} from '../support/documents';
import { adminFirestore } from '../support/emulators';
import { waitUntil } from '../support/waitUntil';

const OLD_AVATAR_URL = 'data:image/jpeg;base64,AAAA';
const NEW_AVATAR_URL = 'data:image/jpeg;base64,BBBB';

function waitForReview(reviewId: string, expectedFields: object) {
  return waitUntil(async () => {
    expect(await getDocument(`reviews/${reviewId}`)).toMatchObject(expectedFields);
  });
}

test.each([
  ['a new name', { displayName: 'Priya' }, { authorName: 'Priya' }],
  ['a new avatar', { avatarUrl: NEW_AVATAR_URL }, { authorAvatarUrl: NEW_AVATAR_URL }],
  ['a removed avatar', { avatarUrl: null }, { authorAvatarUrl: null }],
])("%s is copied to the member's review", async (_description, profileFields, expectedFields) => {
  const { userId } = await createAccount({ avatarUrl: OLD_AVATAR_URL });
  const bar = await createBar();
  const review = await createReview({ barId: bar.id, userId, authorAvatarUrl: OLD_AVATAR_URL });

  await adminFirestore.doc(`users/${userId}`).update(profileFields);

  await waitForReview(review.id, expectedFields);
});

test("a new name is not copied to another member's review", async () => {
  const { userId } = await createAccount();
  const bar = await createBar();
  const ownReview = await createReview({ barId: bar.id, userId });
  const otherReview = await createReview({ barId: bar.id, authorName: 'Tom' });

  await adminFirestore.doc(`users/${userId}`).update({ displayName: 'Priya' });
  await waitForReview(ownReview.id, { authorName: 'Priya' });

  expect(await getDocument(`reviews/${otherReview.id}`)).toMatchObject({ authorName: 'Tom' });
});

test('a new name is copied to more than one page of reviews', async () => {
  const { userId } = await createAccount();
  const batch = adminFirestore.batch();
  for (let index = 0; index < 101; index += 1) {
    const { id, ...review } = buildReview({ barId: `bar-${index}`, userId });
    batch.set(adminFirestore.doc(`reviews/${id}`), review);
  }
  await batch.commit();

  await adminFirestore.doc(`users/${userId}`).update({ displayName: 'Priya' });

  await waitUntil(async () => {
    expect(await listDocuments('reviews')).toMatchObject(Array(101).fill({ authorName: 'Priya' }));
  });
});
