import { hasSubscription } from '@tendril/domain/access';
import { hasRecentCrisis } from '@tendril/domain/safety/recent-crisis';
import type { ReactElement } from 'react';

import { useProfile } from '@/features/account/profile-data';
import { useServerNow } from '@/features/account/server-clock';
import { useLocalCrisisAt } from '@/features/crisis/local-crisis';
import { useIsOnline } from '@/lib/connectivity';

import { AdCard } from './ad-card';

/** Shows an ad to a free user who had no crisis in the last 24 hours, and otherwise nothing. */
export function AdBanner(): ReactElement | null {
  const { data: profile, isSynced } = useProfile();
  const isOnline = useIsOnline();
  const now = useServerNow();
  const localCrisisAt = useLocalCrisisAt();

  // A mirrored profile can lack a crisis or a purchase that happened since it was stored.
  if (!profile || !isSynced || !isOnline) return null;
  if (hasSubscription(profile, now) || hasRecentCrisis(profile, now)) return null;
  if (hasRecentCrisis({ lastCrisisAt: localCrisisAt }, now)) return null;
  return <AdCard now={now} />;
}
