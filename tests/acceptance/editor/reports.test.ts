import { screen } from '@testing-library/react-native';

import { openConsole } from './helpers';
import { pressButton } from '../../support/app';
import { createBar, createReview, getBar, getDocument } from '../../support/documents';

async function createReportedReview() {
  const bar = await createBar({ name: 'Violet Ledger' });
  return createReview({ barId: bar.id, status: 'reported', rating: 1 });
}

async function openReportsWithMixedReviews() {
  const { id: barId } = await createBar();
  const report = { barId, status: 'reported' } as const;
  await createReview({ ...report, text: 'Text 2', createdAt: new Date('2026-03-01') });
  await createReview({ ...report, text: 'Text 1', createdAt: new Date('2026-02-01') });
  await createReview({ barId, text: 'Text 3' });
  await createReview({ barId, text: 'Text 4', status: 'hidden' });
  await openConsole('Reports');
}

test('lists the reported reviews, oldest first', async () => {
  await openReportsWithMixedReviews();

  const texts = await screen.findAllByText(/^Text \d$/);
  expect(texts.map(({ props }) => props.children)).toEqual(['Text 1', 'Text 2']);
});

test('the tab counts the reported reviews', async () => {
  await openReportsWithMixedReviews();

  expect(await screen.findByRole('button', { name: /^Reports 2, tab/ })).toBeOnTheScreen();
});

test('names the bar of a report even when the bar is archived', async () => {
  const bar = await createBar({ name: 'Platform Nine', status: 'archived' });
  await createReview({ barId: bar.id, status: 'reported' });

  await openConsole('Reports');

  expect(await screen.findByText('Platform Nine')).toBeOnTheScreen();
});

test('Hide removes the review from the queue and from the rating', async () => {
  const review = await createReportedReview();
  await openConsole('Reports');

  await pressButton('Hide');
  await pressButton('Hide review');

  await screen.findByText('Review hidden');
  expect(await screen.findByText('No reported reviews')).toBeOnTheScreen();
  expect(await getBar(review.barId)).toMatchObject({ ratingSum: 0, ratingCount: 0 });
});

test('Keep makes the review visible again', async () => {
  const review = await createReportedReview();
  await openConsole('Reports');

  await pressButton('Keep');

  await screen.findByText('Review kept');
  expect(await getDocument(`reviews/${review.id}`)).toMatchObject({ status: 'visible' });
});
