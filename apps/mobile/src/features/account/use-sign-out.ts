import { signOut } from 'firebase/auth';

import { useServices } from '@/lib/services';
import { useSignedInUser, useUid } from '@/lib/signed-in-user';

import { eraseSessionStorage } from './session-storage';

/**
 * The returned function erases the user's data from the phone, drafts included, and signs out.
 * It does nothing once another account has signed in, as can happen during a slow deletion.
 */
export function useSignOut(): () => Promise<void> {
  const { firebase, crashReporter } = useServices();
  const uid = useUid();
  return async () => {
    const currentUid = useSignedInUser.getState().uid;
    if (currentUid && currentUid !== uid) return;
    await eraseSessionStorage().catch((error: unknown) => {
      crashReporter.reportError('eraseSessionStorage', error);
    });
    await signOut(firebase.auth);
  };
}
