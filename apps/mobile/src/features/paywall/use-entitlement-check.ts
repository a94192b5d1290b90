import { useEffect, useRef } from 'react';

import { showToast } from '@/components/toast';
import { useProfile } from '@/features/account/profile-data';
import { useServices } from '@/lib/services';

/**
 * Checks the entitlement once for each launch and sign-in, when the server is reachable. The server
 * stores the result in the profile, so a failure leaves the last known entitlement in place.
 */
export function useEntitlementCheck(): void {
  const { billing, crashReporter } = useServices();
  const { data: profile, isSynced } = useProfile();
  const syncedUid = isSynced ? profile?.id : undefined;
  const checkedUidRef = useRef<string>(undefined);

  useEffect(() => {
    if (syncedUid === undefined || checkedUidRef.current === syncedUid) return;
    checkedUidRef.current = syncedUid;
    billing.getEntitlement().catch((error: unknown) => {
      crashReporter.reportError('getEntitlement', error);
      showToast('We couldn’t check your subscription. Nothing has changed.');
    });
  }, [billing, crashReporter, syncedUid]);
}
