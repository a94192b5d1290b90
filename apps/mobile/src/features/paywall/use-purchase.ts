import type { BillingPlanId } from '@tendril/domain/records';
import { useState } from 'react';

import { playHaptic } from '@/lib/haptics';
import { useServices } from '@/lib/services';

export type PurchaseStatus =
  | 'idle'
  | 'purchasing'
  | 'restoring'
  | 'subscribed'
  | 'pending'
  | 'cancelled'
  | 'purchaseFailed'
  | 'checkFailed'
  | 'nothingToRestore'
  | 'restoreFailed';

export interface Purchase {
  status: PurchaseStatus;
  isBusy: boolean;
  purchasePlan: (planId: BillingPlanId) => Promise<void>;
  restorePurchases: () => Promise<void>;
}

export function usePurchase(): Purchase {
  const { billing, crashReporter } = useServices();
  const [status, setStatus] = useState<PurchaseStatus>('idle');

  function createFailureHandler(failureStatus: PurchaseStatus): (error: unknown) => null {
    return (error) => {
      crashReporter.reportError(failureStatus, error);
      setStatus(failureStatus);
      return null;
    };
  }

  async function purchasePlan(planId: BillingPlanId): Promise<void> {
    setStatus('purchasing');
    const outcome = await billing.purchase(planId).catch(createFailureHandler('purchaseFailed'));
    if (outcome === 'pending' || outcome === 'cancelled') setStatus(outcome);
    if (outcome !== 'purchased') return;

    const entitlement = await billing.getEntitlement().catch(createFailureHandler('checkFailed'));
    if (entitlement) setStatus(entitlement.isSubscriber ? 'subscribed' : 'pending');
    if (entitlement?.isSubscriber) playHaptic('success');
  }

  async function restorePurchases(): Promise<void> {
    setStatus('restoring');
    const entitlement = await billing.restore().catch(createFailureHandler('restoreFailed'));
    if (entitlement) setStatus(entitlement.isSubscriber ? 'subscribed' : 'nothingToRestore');
  }

  const isBusy = status === 'purchasing' || status === 'restoring';
  return { status, isBusy, purchasePlan, restorePurchases };
}
