import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Skeleton } from '@/components/skeleton';
import { SkeletonGroup } from '@/components/skeleton-group';
import { StateView } from '@/components/state-view';
import type { QueryStatus } from '@/lib/mirror/mirrored-query';

interface MemoriesPlaceholderProps {
  status: QueryStatus;
  onRetry: () => void;
}

/** What the screen shows while it has no memories. */
export function MemoriesPlaceholder({ status, onRetry }: MemoriesPlaceholderProps): ReactElement {
  switch (status) {
    case 'loading':
      return (
        <SkeletonGroup label="Loading Pip’s notes">
          <Skeleton shape="line" />
          <Skeleton shape="line" width="70%" />
          <Skeleton />
          <Skeleton />
          <Skeleton />
          <Skeleton />
        </SkeletonGroup>
      );
    case 'offline':
      return (
        <StateView
          kind="offline"
          title="You’re offline"
          message="Pip’s notes will appear here as soon as you’re connected."
        />
      );
    case 'error':
      return (
        <StateView
          kind="error"
          title="We couldn’t load Pip’s notes"
          message="Nothing is lost. Please try again."
          onRetry={onRetry}
        />
      );
    case 'ready':
      return (
        <StateView
          kind="empty"
          title="No notes yet"
          message="After you talk, Pip jots down a few things so you don’t have to repeat yourself."
        >
          <Button label="Talk to Pip" variant="tinted" onPress={() => router.dismissTo('/chat')} />
        </StateView>
      );
  }
}
