import { getDayAccess, type DayAccess } from '@tendril/domain/access';
import type { Plan, PlanDay } from '@tendril/domain/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { DayIllustration } from '@/components/day-illustration';
import { Icon } from '@/components/icon';
import { IconBadge } from '@/components/icon-badge';
import { showToast } from '@/components/toast';
import { SPACING, useIsCompactLayout, useIsLargeTextLayout } from '@/constants/theme';

import { describeUnlockTime } from './describe-unlock-time';

const OPEN_ICON = <IconBadge icon="arrowRight" variant="primary" size="small" />;
const LOCK_ICON = <Icon name="lock" color="textMuted" />;

const ACCESS_INDICATORS: Record<DayAccess, { label: string; icon: ReactElement }> = {
  completed: { label: 'completed', icon: <Icon name="checkCircle" color="success" /> },
  inProgress: { label: 'in progress', icon: OPEN_ICON },
  ready: { label: 'available', icon: OPEN_ICON },
  needsSubscription: { label: 'locked', icon: LOCK_ICON },
  locked: { label: 'locked', icon: LOCK_ICON },
};

interface DayCardProps {
  plan: Plan;
  day: PlanDay;
  isSubscribed: boolean;
  now: Date;
}

export function DayCard({ plan, day, isSubscribed, now }: DayCardProps): ReactElement {
  const { dayNumber, topic, title } = day;
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeTextLayout();
  const access = getDayAccess(plan, day, isSubscribed);
  const isOpen = access === 'ready' || access === 'inProgress';
  const isLocked = access === 'locked' || access === 'needsSubscription';
  const isNextDay = dayNumber === plan.completedDayCount + 1;
  const unlockCondition =
    access === 'needsSubscription'
      ? 'with a subscription'
      : describeUnlockTime(plan, dayNumber, now);
  const indicator = ACCESS_INDICATORS[access];
  const illustration = (
    <DayIllustration
      dayNumber={dayNumber}
      size={isCompact ? 'small' : 'medium'}
      isEmpty={isLocked}
    />
  );

  function handlePress(): void {
    if (access === 'needsSubscription') router.navigate('/paywall');
    else if (access === 'locked') showToast(`Day ${dayNumber} opens ${unlockCondition}.`);
    else router.navigate(`/session/${dayNumber}`);
  }

  return (
    <Card
      aria-label={`Day ${dayNumber}, ${topic}, ${title}, ${indicator.label}`}
      accessibilityHint={isLocked ? `Opens ${unlockCondition}` : undefined}
      variant={isOpen ? 'featured' : 'plain'}
      direction={isLargeText ? 'column' : 'row'}
      onPress={handlePress}
      style={styles.card}
    >
      {isLargeText ? (
        <View style={styles.topRow}>
          {illustration}
          {indicator.icon}
        </View>
      ) : (
        illustration
      )}
      <View style={!isLargeText && styles.labels}>
        <AppText variant="caption">{`Day ${dayNumber} · ${topic}${isOpen && !isCompact ? ' · Today' : ''}`}</AppText>
        <AppText variant="bodyStrong">{title}</AppText>
        {isLocked && isNextDay && (
          <AppText variant="captionStrong" color="primary">
            Opens {unlockCondition}
          </AppText>
        )}
      </View>
      {!isLargeText && indicator.icon}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  labels: { flex: 1 },
});
