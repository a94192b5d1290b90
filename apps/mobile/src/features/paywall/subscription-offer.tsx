import type { BillingPlanId } from '@tendril/domain/records';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Heading } from '@/components/heading';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useIsCompactLayout } from '@/constants/theme';
import { navigateBack } from '@/lib/navigate-back';

import { BenefitList } from './benefit-list';
import { IllustrationFan } from './illustration-fan';
import { PaywallLinks } from './paywall-links';
import { PlanPicker } from './plan-picker';
import { PLAN_TERMS } from './plan-terms';
import { PurchaseNotice } from './purchase-notice';
import { useBillingPlans } from './use-billing-plans';
import type { Purchase } from './use-purchase';

const ILLUSTRATION_SIZES = { regular: 112, compact: 72 };

export function SubscriptionOffer({ purchase }: { purchase: Purchase }): ReactElement {
  const { plans, status, retry } = useBillingPlans();
  const [preferredPlanId, setPreferredPlanId] = useState<BillingPlanId>('monthly');
  const plan = plans.find(({ id }) => id === preferredPlanId) ?? plans[0];
  const isCompact = useIsCompactLayout();

  const actions = (
    <>
      <PurchaseNotice status={purchase.status} />
      {plan && (
        <>
          <Button
            label={`Subscribe for ${plan.displayPrice} ${PLAN_TERMS[plan.id].periodText}`}
            busy={purchase.status === 'purchasing'}
            disabled={purchase.status === 'restoring'}
            onPress={() => purchase.purchasePlan(plan.id)}
          />
          <AppText variant="caption" align="center">
            Renews automatically until you cancel in your app store.
          </AppText>
        </>
      )}
      {status === 'error' && <Button label="Retry" icon="retry" onPress={retry} />}
      {(status === 'unavailable' || status === 'offline') && (
        <Button label="Not now" variant="tinted" onPress={navigateBack} />
      )}
      <PaywallLinks purchase={purchase} />
    </>
  );

  // On a small screen, pinned actions would hide the plans that they refer to.
  return (
    <Screen
      header={<ScreenHeader leading="close" />}
      footer={!isCompact && actions}
      contentStyle={styles.content}
    >
      <IllustrationFan size={ILLUSTRATION_SIZES[isCompact ? 'compact' : 'regular']} />
      <Heading highlight="growing" align="center">
        Keep growing
      </Heading>
      <BenefitList />
      <PlanPicker
        plans={plans}
        status={status}
        selectedPlanId={plan?.id}
        disabled={purchase.isBusy}
        onSelect={setPreferredPlanId}
      />
      {isCompact && actions}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
