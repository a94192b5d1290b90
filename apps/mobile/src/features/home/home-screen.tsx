import { PLAN_DAY_COUNT } from '@tendril/domain/limits';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Skeleton } from '@/components/skeleton';
import { SPACING, useIsCompactLayout } from '@/constants/theme';
import { useIsSubscribed, useProfile } from '@/features/account/profile-data';
import { useServerNow } from '@/features/account/server-clock';
import { AdBanner } from '@/features/ads/ad-banner';
import { PlanPlaceholder } from '@/features/plan/plan-placeholder';
import { usePlanWithDays } from '@/features/plan/use-plan-with-days';
import { useIsOnline } from '@/lib/connectivity';

import { AskBar } from './ask-bar';
import { getGreeting } from './get-greeting';
import { PromptChips } from './prompt-chips';
import { ShortcutTiles } from './shortcut-tiles';
import { TodaySection } from './today-section';

const SKELETON_CARD_HEIGHT = 196;

export function HomeScreen(): ReactElement {
  const displayName = useProfile().data?.displayName;
  const { data, status, retryQuery } = usePlanWithDays();
  const isSubscribed = useIsSubscribed();
  const isOnline = useIsOnline();
  const isCompact = useIsCompactLayout();
  const now = useServerNow();
  const currentDay = data?.days.findLast(({ state }) => state !== 'locked');
  const progressLabel = currentDay && `Day ${currentDay.dayNumber} of ${PLAN_DAY_COUNT}`;

  return (
    <Screen
      isTab
      contentStyle={!isCompact && (isSubscribed ? styles.regularContent : styles.contentWithAd)}
      header={
        <ScreenHeader
          leading="avatar"
          avatarPose={isOnline ? 'idle' : 'sleeping'}
          title={getGreeting(now, displayName, isCompact)}
          // In a compact layout, the offline notice starts out of view.
          subtitle={isCompact && !isOnline ? 'You’re offline' : progressLabel}
        />
      }
      footer={
        isOnline && (
          <>
            {!isCompact && <PromptChips />}
            <AskBar />
          </>
        )
      }
    >
      {data ? (
        <TodaySection {...data} />
      ) : (
        <PlanPlaceholder status={status} onRetry={retryQuery}>
          <Skeleton shape="heading" width="80%" />
          <Skeleton shape="heading" />
          <Skeleton height={SKELETON_CARD_HEIGHT} />
          <Skeleton />
        </PlanPlaceholder>
      )}
      <ShortcutTiles />
      {!isOnline && data && (
        <Notice
          kind="offline"
          title="You’re offline"
          message="Exercises, your journal and “Get help” still work."
        />
      )}
      {isOnline && isCompact && <PromptChips />}
      <AdBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({
  regularContent: { gap: SPACING.lg },
  contentWithAd: { gap: SPACING.sm + SPACING.xxs },
});
