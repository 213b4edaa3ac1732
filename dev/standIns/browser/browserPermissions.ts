import type { LatLng } from '@bramble/core';

import type { PermissionStatus } from '../../../mobile/lib/services';
import { createFakeLocation, type FakeLocation } from '../fakeLocation';
import { createFakeNotifications, type FakeNotifications } from '../fakeNotifications';
import type { FakePermissionOptions } from '../fakePermission';

const STATUSES: PermissionStatus[] = ['undetermined', 'granted', 'denied', 'blocked'];
const EDINBURGH: LatLng = { lat: 55.9533, lng: -3.1883 };

/** The permission starts as queryValue or, without one, as it was before the last reload. */
function buildPermissionOptions(name: string, queryValue: string | null): FakePermissionOptions {
  const storageKey = `preview.permission.${name}`;
  const value = queryValue ?? localStorage.getItem(storageKey) ?? 'undetermined';
  const permission = STATUSES.find((status) => status === value);
  if (!permission) {
    throw new Error(`Permission "${name}" is "${value}"; expected one of ${STATUSES.join(', ')}`);
  }
  localStorage.setItem(storageKey, permission);
  return { permission, onChange: (status) => localStorage.setItem(storageKey, status) };
}

/** queryValue is a PermissionStatus, or "far" for a phone outside London. */
export function createBrowserLocation(queryValue: string | null): FakeLocation {
  if (queryValue === 'far') {
    return createFakeLocation({ permission: 'granted', position: EDINBURGH });
  }
  return createFakeLocation(buildPermissionOptions('location', queryValue));
}

export function createBrowserNotifications(queryValue: string | null): FakeNotifications {
  return createFakeNotifications(buildPermissionOptions('notifications', queryValue));
}
