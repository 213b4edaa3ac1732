import { screen } from '@testing-library/react-native';

import {
  launchBarDetail,
  launchBarDetailAsMember,
  launchWithOwnReview,
  saveReview,
  selectRating,
  TEXT_LABEL,
  waitForAuthors,
} from './helpers';
import { pressButton } from '../../support/app';
import { createBar, createReview } from '../../support/documents';
import { createTestPhone } from '../../support/testPhone';

async function submitRating(rating: number) {
  await pressButton('Write review');
  await selectRating(rating);
  await saveReview();
}

describe('acceptance check 8: review average', () => {
  test('a bar without reviews shows "No ratings"', async () => {
    const bar = await createBar();

    await launchBarDetail(createTestPhone(), bar.id);

    expect(screen.getByText('No ratings')).toBeOnTheScreen();
  });

  test('reviews of 4 and 2 stars by two members show 3.0 from 2 ratings', async () => {
    const bar = await createBar();
    await launchBarDetailAsMember(bar.id);
    await submitRating(4);
    await screen.findByLabelText('Rated 4.0 from 1 rating');
    screen.unmount();
    await launchBarDetailAsMember(bar.id);

    await submitRating(2);

    const summary = await screen.findByLabelText('Rated 3.0 from 2 ratings');
    expect(summary).toHaveTextContent(/^3\.0.*From 2 ratings$/);
  });

  test('deleting the 4-star review shows 2.0 from 1 rating', async () => {
    const { bar } = await launchWithOwnReview({ rating: 4 });
    await createReview({ barId: bar.id, rating: 2 });
    await screen.findByLabelText('Rated 3.0 from 2 ratings');

    await pressButton('Delete your review');
    await pressButton('Delete review');

    expect(await screen.findByLabelText('Rated 2.0 from 1 rating')).toBeOnTheScreen();
  });
});

describe('acceptance check 9: single review', () => {
  test('Write review pre-fills the existing review', async () => {
    await launchWithOwnReview({ rating: 4, text: 'Worth the stairs.', visitDate: '2020-03-05' });

    await pressButton('Write review');

    expect(await screen.findByRole('radio', { name: '4 stars, Very good' })).toBeChecked();
    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Worth the stairs.');
    expect(screen.getByRole('button', { name: 'Visited, Thu 5 Mar 2020' })).toBeOnTheScreen();
  });

  test('saving again changes the rating without raising the count', async () => {
    await launchWithOwnReview({ rating: 4 });

    await submitRating(5);

    expect(await screen.findByLabelText('Rated 5.0 from 1 rating')).toBeOnTheScreen();
    await waitForAuthors(['Maya']);
  });
});
