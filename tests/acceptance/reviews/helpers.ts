import type { Review } from '@bramble/core';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildDeepLink } from '../../../mobile/lib/navigation/linking';
import type { Services } from '../../../mobile/lib/services';
import { launchApp, pressButton, waitForCache } from '../../support/app';
import { createBar, createReview } from '../../support/documents';
import { createMemberPhone, type createTestPhone } from '../../support/testPhone';

export const TEXT_LABEL = 'What stood out?';

const REVIEW_LABEL_PATTERN = /, \d stars?, Visited /;

export async function launchBarDetail(phone: Services, barId: string) {
  await launchApp(phone, { url: buildDeepLink('bar', barId) });
  await waitForCache(phone);
  await screen.findByRole('heading', { name: 'Reviews' });
}

export async function launchBarDetailAsMember(barId: string) {
  const { phone, account } = await createMemberPhone();
  await launchBarDetail(phone, barId);
  return { phone, account };
}

/** Opens Bar Detail of a new bar for a member who has reviewed it. */
export async function launchWithOwnReview(overrides: Partial<Review> = {}) {
  const bar = await createBar();
  const { phone, account } = await createMemberPhone({ displayName: 'Maya' });
  const review = await createReview({ barId: bar.id, userId: account.userId, ...overrides });
  await launchBarDetail(phone, bar.id);
  await screen.findByRole('button', { name: 'Edit your review' });
  return { bar, phone, account, review };
}

export function setConnected(phone: ReturnType<typeof createTestPhone>, isConnected: boolean) {
  act(() => phone.connectivity.setConnected(isConnected));
}

export async function selectRating(rating: number) {
  await userEvent.press(await screen.findByRole('radio', { name: new RegExp(`^${rating} star`) }));
}

export function waitForEditorToClose() {
  return waitFor(() => expect(screen.queryByLabelText(TEXT_LABEL)).not.toBeOnTheScreen());
}

export async function saveReview() {
  await pressButton('Save review');
  await waitForEditorToClose();
}

/** Waits until the rendered reviews have exactly these authors, in this order. */
export function waitForAuthors(expectedNames: string[]) {
  return waitFor(() => {
    const headers = screen.queryAllByLabelText(REVIEW_LABEL_PATTERN);
    expect(headers.map(({ props }) => props['aria-label'].split(',')[0])).toEqual(expectedNames);
  });
}

export function waitForTextRemoval(text: string) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}
