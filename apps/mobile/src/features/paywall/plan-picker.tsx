import { FREE_MESSAGES_PER_DAY } from '@tendril/domain/limits';
import type { BillingPlanId } from '@tendril/domain/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Heading } from '@/components/heading';
import { IconBadge } from '@/components/icon-badge';
import { RadioCard } from '@/components/radio-card';
import { Skeleton } from '@/components/skeleton';
import { SkeletonGroup } from '@/components/skeleton-group';
import { SPACING } from '@/constants/theme';

import { PLAN_TERMS } from './plan-terms';
import type { BillingPlans } from './use-billing-plans';

const PLAN_CARD_HEIGHT = 68;
// Keeps "Subscriptions" on one line of a narrow phone.
const MAX_TITLE_FONT_SCALE = 1.5;

const EMPTY_STATES = {
  unavailable: {
    icon: 'leaf',
    title: 'Subscriptions aren’t available right now',
    message: `You keep your finished days, your journal, every exercise and ${FREE_MESSAGES_PER_DAY} messages a day.`,
  },
  offline: {
    icon: 'offline',
    title: 'You’re offline',
    message: 'The prices will appear here as soon as you’re connected.',
  },
  error: {
    icon: 'error',
    title: 'We couldn’t load the prices',
    message: 'Your app store didn’t answer.',
  },
} as const;

interface PlanPickerProps extends Pick<BillingPlans, 'plans' | 'status'> {
  selectedPlanId: BillingPlanId | undefined;
  disabled: boolean;
  onSelect: (planId: BillingPlanId) => void;
}

export function PlanPicker({
  plans,
  status,
  selectedPlanId,
  disabled,
  onSelect,
}: PlanPickerProps): ReactElement {
  if (status === 'loading') {
    return (
      <SkeletonGroup label="Loading prices" style={styles.plans}>
        {Object.keys(PLAN_TERMS).map((planId) => (
          <Skeleton key={planId} shape="row" height={PLAN_CARD_HEIGHT} />
        ))}
      </SkeletonGroup>
    );
  }
  if (status !== 'ready') {
    const { icon, title, message } = EMPTY_STATES[status];
    return (
      <Card variant="tinted" style={styles.emptyState}>
        <IconBadge icon={icon} variant="primary" />
        <Heading variant="title" align="center" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {title}
        </Heading>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </Card>
    );
  }
  return (
    <View role="radiogroup" aria-label="Subscriptions" style={styles.plans}>
      {plans.map(({ id, displayPrice }) => (
        <RadioCard
          key={id}
          label={PLAN_TERMS[id].name}
          description={PLAN_TERMS[id].billingText}
          value={displayPrice}
          selected={id === selectedPlanId}
          disabled={disabled}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.md, marginTop: SPACING.xs },
  emptyState: { alignItems: 'center', marginTop: SPACING.xs, paddingVertical: SPACING.xl },
});
