import { signOut } from 'firebase/auth';

import { useServices } from '@/lib/services';

/** `useAuthSession` then erases the mirror and the drafts, and cancels the reminders. */
export function useSignOut(): () => Promise<void> {
  const { auth } = useServices().firebase;
  return () => signOut(auth);
}
