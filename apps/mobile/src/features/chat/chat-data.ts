import { countRemainingMessages } from '@tendril/domain/access';
import { getUserDocumentPath } from '@tendril/domain/paths';
import type { UsageCounter } from '@tendril/domain/records';

import { useIsSubscribed } from '@/features/account/profile-data';
import { useServerTime } from '@/features/account/server-clock';
import { useMirroredDocument } from '@/lib/mirror/use-mirrored-query';

interface MessageQuota {
  /** Null for a subscriber, and while it is unknown. The server enforces the quota anyway. */
  remainingCount: number | null;
  isLoading: boolean;
}

export function useMessageQuota(): MessageQuota {
  const isSubscribed = useIsSubscribed();
  const localDate = useServerTime()?.localDate;
  const hasCounter = localDate !== undefined && !isSubscribed;
  const counter = useMirroredDocument<UsageCounter>((uid) =>
    hasCounter ? getUserDocumentPath(uid, 'usageCounters', localDate) : null,
  );
  return {
    remainingCount: counter.status === 'ready' ? countRemainingMessages(counter.data) : null,
    isLoading: hasCounter && counter.status === 'loading',
  };
}
