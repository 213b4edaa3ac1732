import type { Profile } from '@bramble/core';
import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState, Linking, type AppStateStatus } from 'react-native';

import { createMemberPhone } from './testPhone';
import { App } from '../../mobile/App';
import type { Services } from '../../mobile/lib/services';
import { createStores } from '../../mobile/lib/stores';
import { DEFAULT_SETTINGS } from '../../mobile/lib/stores/settingsStore';
import { createCatalogCache } from '../../mobile/lib/sync/catalog/catalogCache';
import { openMemberRepository } from '../../mobile/lib/sync/member/memberRepository';
import { createStoredSettings } from '../../mobile/lib/sync/settings';

// The Firestore emulator occasionally reorders or corrupts the messages of a listen stream.
jest.retryTimes(2, { logErrorsBeforeRetry: true });

const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  // Firestore listeners update the stores at any moment, which act() cannot wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

interface LaunchOptions {
  /** The deep link that opens the app. */
  url?: string;
}

/** Renders the whole app on whatever the phone's storage holds. */
export function renderApp(phone: Services, { url }: LaunchOptions = {}) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url ?? null);
  render(<App services={phone} />);
}

/** Renders the app with onboarding completed, and waits for its first screen. */
export async function launchApp(phone: Services, options?: LaunchOptions) {
  const storedSettings = createStoredSettings(phone.storage);
  if ((await storedSettings.read()) === null) {
    await storedSettings.write({ ...DEFAULT_SETTINGS, hasCompletedOnboarding: true });
  }
  renderApp(phone, options);
  await screen.findAllByRole('button');
}

/** Waits until the phone has cached the catalog and, for a member, the profile. */
export function waitForCache(phone: Services) {
  const userId = phone.firebase.auth.currentUser?.uid;
  return waitFor(async () => {
    expect((await createCatalogCache(phone.storage).read()).fullFetchAt).not.toBeNull();
    if (userId !== undefined) {
      const repository = await openMemberRepository(
        { services: phone, stores: createStores() },
        userId,
      );
      expect(repository.getRecord().serverData.profile).not.toBeNull();
    }
  });
}

/** Launches the app for a new signed-in member, and waits for the first sync. */
export async function launchAsMember({
  profile,
  ...options
}: LaunchOptions & { profile?: Partial<Profile> } = {}) {
  const { phone, account } = await createMemberPhone(profile);
  await launchApp(phone, options);
  await waitForCache(phone);
  return { phone, account };
}

/** Closes the app and opens it again with the same storage and sign-in. */
export async function restartApp(phone: Services, options?: LaunchOptions) {
  screen.unmount();
  await launchApp(phone, options);
}

export function foregroundApp() {
  act(() => appStateListeners.forEach((listener) => listener('active')));
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Presses a tab of the tab bar or of a segmented control. */
export function openTab(name: string) {
  return pressButton(new RegExp(`^${name}, tab`));
}

/** Replaces the text of the input with this label. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Presses twice before React can render in between. */
export async function doublePressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
