import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Skeleton } from '@/components/skeleton';
import { SkeletonGroup } from '@/components/skeleton-group';
import { StateView } from '@/components/state-view';
import type { QueryStatus } from '@/lib/mirror/mirrored-query';
import { navigateBack } from '@/lib/navigate-back';

const LEAD_CARD_HEIGHT = 200;
const CARD_HEIGHT = 150;

interface JournalStatusViewProps {
  /** `ready` means that the requested record does not exist. */
  status: QueryStatus;
  onRetry: () => void;
}

/** What a journal screen shows in place of content that it does not have. */
export function JournalStatusView({ status, onRetry }: JournalStatusViewProps): ReactElement {
  switch (status) {
    case 'loading':
      return (
        <SkeletonGroup label="Loading your journal">
          <Skeleton shape="line" width="35%" />
          <Skeleton shape="heading" width="80%" />
          <Skeleton height={LEAD_CARD_HEIGHT} />
          <Skeleton height={CARD_HEIGHT} />
        </SkeletonGroup>
      );
    case 'offline':
      return (
        <StateView
          kind="offline"
          title="You’re offline"
          message="These pages aren’t on this phone yet. They’ll appear as soon as you’re connected."
        />
      );
    case 'error':
      return (
        <StateView
          kind="error"
          title="Your journal didn’t open"
          message="Everything you wrote is safe. Let’s try that again."
          onRetry={onRetry}
        />
      );
    case 'ready':
      return (
        <StateView kind="empty" title="This page isn’t here" message="It may have been deleted.">
          <Button label="Take me back" onPress={navigateBack} />
        </StateView>
      );
  }
}
