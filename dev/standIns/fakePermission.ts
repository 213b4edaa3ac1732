import type { PermissionService, PermissionStatus } from '../../mobile/lib/services';

export interface FakePermissionOptions {
  permission?: PermissionStatus;
  /** The user's answer to the system prompt. */
  requestResult?: PermissionStatus;
}

export interface FakePermission extends PermissionService {
  /** Simulates a change in the system settings. */
  setPermission: (status: PermissionStatus) => void;
}

export function createFakePermission({
  permission = 'undetermined',
  requestResult = 'granted',
}: FakePermissionOptions): FakePermission {
  let currentStatus = permission;
  return {
    getPermission: () => Promise.resolve(currentStatus),
    requestPermission: () => {
      // A phone shows no prompt once the permission is granted or blocked.
      if (currentStatus === 'undetermined' || currentStatus === 'denied') {
        currentStatus = requestResult;
      }
      return Promise.resolve(currentStatus);
    },
    setPermission: (status) => {
      currentStatus = status;
    },
  };
}
