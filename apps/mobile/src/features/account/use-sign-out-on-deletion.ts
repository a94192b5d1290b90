import { useEffect, useEffectEvent, useRef } from 'react';

import { useProfile } from './profile-data';
import { useSignOut } from './use-sign-out';

/** Signs out when the profile disappears: the account was deleted, here or on another device. */
export function useSignOutOnDeletion(): void {
  const hasProfile = useProfile().data !== null;
  const hadProfile = useRef(false);
  const signOut = useEffectEvent(useSignOut());

  useEffect(() => {
    if (hadProfile.current && !hasProfile) void signOut();
    hadProfile.current = hasProfile;
  }, [hasProfile]);
}
