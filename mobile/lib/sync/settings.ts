import { runDetached } from '../logging';
import type { KeyValueStorage, Unsubscribe } from '../services';
import { createStoredValue, type StoredValue } from '../storage/storedValue';
import type { AppContext } from '../stores';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../stores/settingsStore';

export function createStoredSettings(storage: KeyValueStorage): StoredValue<Settings> {
  return createStoredValue({ storage, key: 'settings', formatVersion: 1, schema: settingsSchema });
}

export async function restoreSettings({ services, stores }: AppContext): Promise<void> {
  stores.settings.setState(
    (await createStoredSettings(services.storage).read()) ?? DEFAULT_SETTINGS,
  );
}

export function persistSettingsChanges({ services, stores }: AppContext): Unsubscribe {
  const storedSettings = createStoredSettings(services.storage);
  return stores.settings.subscribe((settings) =>
    runDetached('Settings write', storedSettings.write(settings)),
  );
}
