import type { SystemService } from '../../../mobile/lib/services';
import type { FakePermission } from '../fakePermission';

/** openSettings offers to grant permissions, as the phone's settings page would. */
export function createBrowserSystem(permissions: FakePermission[]): SystemService {
  return {
    shareText: (text) => {
      window.alert(`A phone opens its share sheet with:\n\n${text}`);
      return Promise.resolve();
    },
    openDirections: ({ lat, lng }) => {
      const url = `https://www.openstreetmap.org/directions?engine=fossgis_osrm_foot&to=${lat},${lng}`;
      window.open(url, '_blank', 'noopener');
      return Promise.resolve();
    },
    openSettings: () => {
      if (window.confirm('A phone opens Settings here. Allow location and notifications?')) {
        permissions.forEach((permission) => permission.setPermission('granted'));
        // AppState reports this event as a return to the foreground.
        document.dispatchEvent(new Event('visibilitychange'));
      }
      return Promise.resolve();
    },
  };
}
