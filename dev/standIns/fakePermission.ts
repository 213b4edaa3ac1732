import type { PermissionService, PermissionStatus } from '../../mobile/lib/services';

export interface FakePermissionOptions {
  permission?: PermissionStatus;
  /** The user's answer to the system prompt. */
  requestResult?: PermissionStatus;
  onChange?: (status: PermissionStatus) => void;
}

export interface FakePermission extends PermissionService {
  /** Simulates a change in the system settings. */
  setPermission: (status: PermissionStatus) => void;
}

export function createFakePermission({
  permission = 'undetermined',
  requestResult = 'granted',
  onChange,
}: FakePermissionOptions): FakePermission {
  let currentStatus = permission;

  function setPermission(status: PermissionStatus): void {
    currentStatus = status;
    onChange?.(status);
  }

  return {
    getPermission: () => Promise.resolve(currentStatus),
    requestPermission: () => {
      // A phone shows no prompt once the permission is granted or blocked.
      if (currentStatus === 'undetermined' || currentStatus === 'denied') {
        setPermission(requestResult);
      }
      return Promise.resolve(currentStatus);
    },
    setPermission,
  };
}
