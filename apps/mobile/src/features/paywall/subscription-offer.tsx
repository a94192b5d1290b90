import type { BillingPlanId } from '@tendril/domain/records';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Heading } from '@/components/heading';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useIsCompactLayout, useIsLargeTextLayout } from '@/constants/theme';
import { navigateBack } from '@/lib/navigate-back';

import { BenefitList } from './benefit-list';
import { PaywallIllustration } from './paywall-illustration';
import { PaywallLinks } from './paywall-links';
import { PlanPicker } from './plan-picker';
import { PLAN_TERMS } from './plan-terms';
import { hasPurchaseNotice, PurchaseNotice } from './purchase-notice';
import { useBillingPlans } from './use-billing-plans';
import type { Purchase } from './use-purchase';

export function SubscriptionOffer({ purchase }: { purchase: Purchase }): ReactElement {
  const { plans, status, reloadPlans } = useBillingPlans();
  const [preferredPlanId, setPreferredPlanId] = useState<BillingPlanId>('monthly');
  const plan = plans.find(({ id }) => id === preferredPlanId) ?? plans[0];
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeTextLayout();
  const expectsPlans = status === 'ready' || status === 'loading';
  // The list gives up its height to a notice, and with large text to the reason for having no plans.
  const showsBenefits = !hasPurchaseNotice(purchase.status) && (expectsPlans || !isLargeText);
  const isAwaitingApproval = purchase.status === 'pending';
  const mayBeCharged = purchase.status === 'purchaseFailed' || purchase.status === 'checkFailed';

  const terms = (
    <>
      {expectsPlans && (
        <AppText variant="caption" align="center">
          Renews automatically until you cancel.
        </AppText>
      )}
      <PaywallLinks purchase={purchase} />
    </>
  );

  const footer = (
    <>
      <PurchaseNotice status={purchase.status} />
      {isAwaitingApproval && <Button label="Done" variant="tinted" onPress={navigateBack} />}
      {plan && !isAwaitingApproval && (
        <Button
          label={`Subscribe for ${plan.displayPrice} ${PLAN_TERMS[plan.id].periodText}`}
          busy={purchase.status === 'purchasing'}
          disabled={purchase.status === 'restoring'}
          onPress={() => purchase.purchasePlan(plan.id)}
        />
      )}
      {status === 'loading' && <Button label="Subscribe" disabled />}
      {status === 'error' && <Button label="Retry" icon="retry" onPress={reloadPlans} />}
      {(status === 'unavailable' || status === 'offline') && (
        <Button label="Not now" variant="tinted" onPress={navigateBack} />
      )}
      {isCompact && mayBeCharged && (
        <Button
          label="Restore purchases"
          variant="plain"
          size="small"
          onPress={purchase.restorePurchases}
        />
      )}
      {!isCompact && terms}
    </>
  );

  return (
    <Screen header={<ScreenHeader leading="close" />} footer={footer} contentStyle={styles.content}>
      {!isCompact && <PaywallIllustration />}
      <Heading highlight="growing" align="center">
        Keep growing
      </Heading>
      {showsBenefits && <BenefitList />}
      <PlanPicker
        plans={plans}
        status={status}
        selectedPlanId={plan?.id}
        disabled={purchase.isBusy || isAwaitingApproval}
        onSelect={setPreferredPlanId}
      />
      {isCompact && terms}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
