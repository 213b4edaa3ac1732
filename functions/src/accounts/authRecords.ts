import { FirebaseAuthError, getAuth, type UserRecord } from 'firebase-admin/auth';

function ignoreUserNotFound(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') {
    return null;
  }
  throw error;
}

export function findAuthRecord(userId: string): Promise<UserRecord | null> {
  return getAuth().getUser(userId).catch(ignoreUserNotFound);
}

export async function deleteAuthRecord(userId: string): Promise<void> {
  await getAuth().deleteUser(userId).catch(ignoreUserNotFound);
}
