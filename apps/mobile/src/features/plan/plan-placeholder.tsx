import type { ReactElement, ReactNode } from 'react';

import { SkeletonGroup } from '@/components/skeleton-group';
import { StateView } from '@/components/state-view';
import type { QueryStatus } from '@/lib/mirror/mirrored-query';

interface PlanPlaceholderProps {
  status: QueryStatus;
  onRetry: () => void;
  /** The skeletons for the loading state. */
  children: ReactNode;
}

/** Stands in for a plan that is not loaded. */
export function PlanPlaceholder({ status, onRetry, children }: PlanPlaceholderProps): ReactElement {
  if (status === 'offline') {
    return (
      <StateView
        kind="offline"
        title="You’re offline"
        message="Your plan will be here as soon as you’re connected."
      />
    );
  }
  if (status === 'error') {
    return (
      <StateView
        kind="error"
        title="Your plan didn’t load"
        message="Nothing is lost. Let’s try again."
        onRetry={onRetry}
      />
    );
  }
  return <SkeletonGroup label="Loading your plan">{children}</SkeletonGroup>;
}
