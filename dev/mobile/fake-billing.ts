import type { Entitlement } from '@tendril/domain/callables';

import { getServerNow } from '@/features/account/server-clock';
import { callFunction } from '@/lib/callable';
import type { Billing, BillingPlan, FirebaseClient, PurchaseOutcome } from '@/lib/services';

export type FakePurchaseOutcome = PurchaseOutcome | 'failed';
export type FakeStoreState = 'available' | 'empty' | 'stalled' | 'failing';

export interface FakeBilling extends Billing {
  /** Applies to the next purchase only. `restore` completes a pending purchase. */
  setNextOutcome(outcome: FakePurchaseOutcome): void;
  /** Decides how `getPlans` answers. */
  setStoreState(state: FakeStoreState): void;
}

const PLANS: BillingPlan[] = [
  { id: 'weekly', displayPrice: '$4.99' },
  { id: 'monthly', displayPrice: '$12.99' },
  { id: 'twelveWeek', displayPrice: '$29.99' },
];

const PLAN_LOADERS: Record<FakeStoreState, Billing['getPlans']> = {
  available: () => Promise.resolve(PLANS),
  empty: () => Promise.resolve([]),
  stalled: () => new Promise(() => undefined),
  failing: () => Promise.reject(new Error('The fake store did not list its plans')),
};

/** A store that charges nothing. The dev functions' `fakePurchaseVerifier` accepts its receipts. */
export function createFakeBilling({ auth, functions }: FirebaseClient): FakeBilling {
  const receiptsByUid = new Map<string, string>();
  let nextOutcome: FakePurchaseOutcome = 'purchased';
  let storeState: FakeStoreState = 'available';

  function getUid(): string {
    if (!auth.currentUser) throw new Error('The fake store requires a signed-in user');
    return auth.currentUser.uid;
  }

  function syncEntitlement(receipt: string | null): Promise<Entitlement> {
    return callFunction(functions, 'syncEntitlement', { receipt });
  }

  return {
    getPlans: () => PLAN_LOADERS[storeState](),
    getEntitlement: () => syncEntitlement(null),
    restore: async () => syncEntitlement(receiptsByUid.get(getUid()) ?? null),
    async purchase(planId) {
      const outcome = nextOutcome;
      nextOutcome = 'purchased';
      if (outcome === 'failed') throw new Error('The fake store declined the purchase');
      if (outcome === 'cancelled') return outcome;

      const uid = getUid();
      const receipt = `uid=${uid}&planId=${planId}&purchasedAt=${getServerNow().toISOString()}`;
      receiptsByUid.set(uid, receipt);
      if (outcome === 'purchased') await syncEntitlement(receipt);
      return outcome;
    },
    setNextOutcome(outcome) {
      nextOutcome = outcome;
    },
    setStoreState(state) {
      storeState = state;
    },
  };
}
