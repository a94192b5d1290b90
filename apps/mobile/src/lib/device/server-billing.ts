import type { Entitlement } from '@tendril/domain/callables';
import type { Functions } from 'firebase/functions';

import { callFunction } from '../callable';
import type { Billing } from '../services';

/** `Billing` without a store: it sells nothing and reads the entitlement from the server. */
export function createServerBilling(functions: Functions): Billing {
  const getEntitlement = (): Promise<Entitlement> =>
    callFunction(functions, 'syncEntitlement', { receipt: null });
  return {
    getPlans: () => Promise.resolve([]),
    purchase: (planId) => Promise.reject(new Error(`No store sells planId ${planId}`)),
    restore: getEntitlement,
    getEntitlement,
  };
}
