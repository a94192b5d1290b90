import { create } from 'zustand';

export const SIGNED_IN_UID_KEY = 'tendril:v1:signed-in-uid';

interface SignedInUser {
  /** Undefined until storage was read at launch; null when signed out. */
  uid: string | null | undefined;
}

/** Set from storage at launch, because Firebase Auth reports only after a network call. */
export const useSignedInUser = create<SignedInUser>(() => ({ uid: undefined }));

/** Null when signed out. A private screen can render once more after sign-out, so handle both. */
export function useUid(): string | null {
  return useSignedInUser((state) => state.uid ?? null);
}
