import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Skeleton } from '@/components/skeleton';
import { SkeletonGroup } from '@/components/skeleton-group';
import { StateView } from '@/components/state-view';
import { SPACING } from '@/constants/theme';
import { useProfile } from '@/features/account/profile-data';
import type { QueryStatus } from '@/lib/mirror/mirrored-query';

import { AssistantRow } from './list/assistant-row';

interface ConversationPlaceholderProps {
  status: Exclude<QueryStatus, 'ready'>;
  /** Replaces the general text of the `error` status. */
  errorMessage?: string;
  onRetry: () => void;
}

/** Replaces a thread that is loading or cannot be loaded. */
export function ConversationPlaceholder({
  status,
  errorMessage = 'Nothing is lost. Check your connection and try again.',
  onRetry,
}: ConversationPlaceholderProps): ReactElement {
  // The exercise library opens only once the account has a plan.
  const hasPlan = Boolean(useProfile().data?.currentPlanId);

  if (status === 'offline') {
    return (
      <StateView
        kind="offline"
        title="Pip needs a connection"
        message="This conversation will open as soon as you’re back online."
      >
        {hasPlan && (
          <Button label="Try an exercise" onPress={() => router.navigate('/exercises')} />
        )}
      </StateView>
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
      <AssistantRow>
        <Skeleton shape="row" width="65%" />
      </AssistantRow>
      <View style={styles.userSide}>
        <Skeleton shape="row" width="55%" />
      </View>
      <AssistantRow>
        <Skeleton shape="row" width="80%" />
      </AssistantRow>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1, justifyContent: 'flex-end', paddingBottom: SPACING.sm },
  userSide: { alignItems: 'flex-end' },
});
