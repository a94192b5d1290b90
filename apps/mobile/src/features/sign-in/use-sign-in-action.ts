import { FirebaseError } from 'firebase/app';

import { getFailureMessage } from '@/lib/failure-messages';
import { playHaptic } from '@/lib/haptics';
import { useAction, type Action } from '@/lib/use-action';

function getSignInFailureMessage(error: unknown): string {
  const hasOtherCredential =
    error instanceof FirebaseError &&
    error.code === 'auth/account-exists-with-different-credential';
  return hasOtherCredential
    ? 'That address already has an account. Enter it above and we’ll email you a code.'
    : getFailureMessage(error);
}

/** Like `useAction`, with a haptic and the sign-in wording on a failure. */
export function useSignInAction<Parameters extends unknown[]>(
  performAction: (...parameters: Parameters) => Promise<void>,
): Action<Parameters> {
  return useAction(
    (...parameters: Parameters) =>
      performAction(...parameters).catch((error: unknown) => {
        playHaptic('error');
        throw error;
      }),
    getSignInFailureMessage,
  );
}
