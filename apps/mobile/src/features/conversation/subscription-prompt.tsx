import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { StateView } from '@/components/state-view';
import { useProfile } from '@/features/account/profile-data';
import { navigateUnlessCrisisOpen } from '@/lib/crisis-route';

function openPaywall(): void {
  navigateUnlessCrisisOpen('/paywall');
}

/** Replaces a paid conversation that a deep link reached, and opens the Paywall over it. */
export function SubscriptionPrompt({ title }: { title: string }): ReactElement {
  // The mirrored profile may predate a purchase on another device.
  const { isSynced } = useProfile();
  useEffect(() => {
    if (isSynced) openPaywall();
  }, [isSynced]);

  return (
    <StateView kind="empty" title={title} message="Everything you’ve done so far stays yours.">
      <Button label="See subscriptions" onPress={openPaywall} />
    </StateView>
  );
}
