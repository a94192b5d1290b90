import type { Profile } from '@tendril/domain/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';
import { useIsSubscribed } from '@/features/account/profile-data';

import { AccountActions } from './account-actions';

function describeSubscription(isSubscribed: boolean, expiresAt: Date | null): string {
  if (isSubscribed) return 'Active';
  return expiresAt ? 'Ended' : 'Free';
}

export function AccountSection({ profile }: { profile: Profile }): ReactElement {
  const isSubscribed = useIsSubscribed();
  return (
    <>
      <SectionLabel>You and Tendril</SectionLabel>
      <ListGroup>
        <ListRow
          icon="leaf"
          label="Subscription"
          value={describeSubscription(isSubscribed, profile.subscriptionExpiresAt)}
          onPress={() => router.navigate('/paywall')}
        />
        <ListRow icon="contrast" label="Display" onPress={() => router.navigate('/display')} />
        <ListRow
          icon="info"
          label="About Tendril"
          onPress={() => router.navigate('/settings/about')}
        />
      </ListGroup>
      <AccountActions />
    </>
  );
}
