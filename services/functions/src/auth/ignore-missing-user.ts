import { FirebaseAuthError } from 'firebase-admin/auth';

/** Resolves to null where `operation` rejects because the Auth user does not exist. */
export async function ignoreMissingUser<T>(operation: Promise<T>): Promise<T | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
    throw error;
  }
}
