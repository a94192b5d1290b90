import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CompanionAvatar } from '@/components/companion-avatar';
import { Heading } from '@/components/heading';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SPACING, useIsCompactLayout } from '@/constants/theme';
import { useIsSubscribed, useProfile } from '@/features/account/profile-data';
import { formatDate } from '@/lib/format-date';
import { navigateBack } from '@/lib/navigate-back';
import { useAnnouncement } from '@/lib/use-announcement';

import { BenefitList } from './benefit-list';
import { openStoreSubscriptions } from './open-store-subscriptions';
import { PLAN_TERMS } from './plan-terms';

const TITLE = 'You’re all set';

export function SubscriptionDetails(): ReactElement {
  const profile = useProfile().data;
  // Just after a purchase, the profile can still describe an earlier subscription.
  const subscription = useIsSubscribed() ? profile : null;
  const isCompact = useIsCompactLayout();
  useAnnouncement(TITLE);

  return (
    <Screen
      header={<ScreenHeader leading="close" />}
      footer={<Button label="Continue" onPress={navigateBack} />}
    >
      <Card variant="tinted" style={styles.summary}>
        <CompanionAvatar pose="happy" size={isCompact ? 'medium' : 'xlarge'} />
        <Heading highlight="all set" align="center">
          {TITLE}
        </Heading>
        <BenefitList />
      </Card>
      <ListGroup>
        {subscription?.subscriptionPlanId && (
          <ListRow
            icon="leaf"
            label="Subscription"
            value={PLAN_TERMS[subscription.subscriptionPlanId].name}
          />
        )}
        {subscription?.subscriptionExpiresAt && (
          <ListRow
            icon="calendar"
            label="Active until"
            value={formatDate(subscription.subscriptionExpiresAt, 'shortWithYear')}
          />
        )}
        <ListRow
          role="link"
          icon="card"
          label="Change or cancel"
          onPress={openStoreSubscriptions}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
