import { useEffect, useEffectEvent, useRef } from 'react';

import { showToast } from '@/components/toast';
import { useProfile } from '@/features/account/profile-data';
import { useIsOnline } from '@/lib/connectivity';
import { useServices } from '@/lib/services';

/**
 * Checks the entitlement once for each launch and sign-in, when the server is reachable. The server
 * stores the result in the profile, so a failure leaves the last known entitlement in place.
 */
export function useEntitlementCheck(): void {
  const { billing, crashReporter } = useServices();
  const { data: profile, isSynced } = useProfile();
  const isOnline = useIsOnline();
  const syncedUid = isSynced && isOnline ? profile?.id : undefined;
  const checkedUidRef = useRef<string>(undefined);

  const handleFailure = useEffectEvent((error: unknown) => {
    if (!isOnline) {
      // The connection dropped during the check, which is repeated when it returns.
      checkedUidRef.current = undefined;
      return;
    }
    crashReporter.reportError('getEntitlement', error);
    showToast('We couldn’t check your subscription. Nothing has changed.');
  });

  useEffect(() => {
    if (syncedUid === undefined || checkedUidRef.current === syncedUid) return;
    checkedUidRef.current = syncedUid;
    billing.getEntitlement().catch((error: unknown) => handleFailure(error));
  }, [billing, syncedUid]);
}
