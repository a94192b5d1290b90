import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/skeleton';
import { SkeletonGroup } from '@/components/skeleton-group';
import { StateView } from '@/components/state-view';
import { SPACING } from '@/constants/theme';
import type { QueryStatus } from '@/lib/mirror/mirrored-query';

import { ASSISTANT_INDENT } from './list/bubble-styles';

interface ConversationPlaceholderProps {
  status: Exclude<QueryStatus, 'ready'>;
  /** Replaces the general text of the `error` status. */
  errorMessage?: string;
  onRetry: () => void;
}

/** Stands in for a thread that is loading or cannot be loaded. */
export function ConversationPlaceholder({
  status,
  errorMessage = 'Nothing is lost. Check your connection and try again.',
  onRetry,
}: ConversationPlaceholderProps): ReactElement {
  if (status === 'offline') {
    return (
      <StateView
        kind="offline"
        title="Pip needs a connection"
        message="This conversation will open as soon as you’re back online."
      />
    );
  }
  if (status === 'error') {
    return (
      <StateView
        kind="error"
        title="We couldn’t reach Pip"
        message={errorMessage}
        onRetry={onRetry}
      />
    );
  }
  return (
    <SkeletonGroup label="Loading the conversation" style={styles.skeleton}>
      <Skeleton shape="row" width="70%" />
      <View style={styles.userSide}>
        <Skeleton shape="row" width="55%" />
      </View>
      <Skeleton shape="row" width="88%" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingStart: ASSISTANT_INDENT,
    paddingBottom: SPACING.sm,
  },
  userSide: { alignItems: 'flex-end' },
});
