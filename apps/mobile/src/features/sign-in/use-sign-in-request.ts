import { FirebaseError } from 'firebase/app';
import { useRef, useState } from 'react';

import { getFailureMessage } from '@/lib/failure-messages';
import { playHaptic } from '@/lib/haptics';

interface SignInRequest {
  isPending: boolean;
  errorMessage: string | null;
  setErrorMessage: (message: string | null) => void;
  /** Never rejects, and does nothing while an earlier request is pending. */
  runRequest: (request: () => Promise<void>) => Promise<void>;
}

function getSignInFailureMessage(error: unknown): string {
  const hasOtherCredential =
    error instanceof FirebaseError &&
    error.code === 'auth/account-exists-with-different-credential';
  return hasOtherCredential
    ? 'That address already has an account. Enter it above and we’ll email you a code.'
    : getFailureMessage(error);
}

export function useSignInRequest(): SignInRequest {
  // The keyboard and autofill submit too, so the button's double-tap guard is not enough.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runRequest(request: () => Promise<void>): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setErrorMessage(null);
    await request().catch((error: unknown) => {
      playHaptic('error');
      setErrorMessage(getSignInFailureMessage(error));
    });
    isPendingRef.current = false;
    setIsPending(false);
  }

  return { isPending, errorMessage, setErrorMessage, runRequest };
}
