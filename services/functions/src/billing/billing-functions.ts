import { z } from 'zod';

import { defineCallable, type Callable, type DependencyProvider } from '../lib/define-callable';
import { syncEntitlement } from './sync-entitlement';

const MAX_RECEIPT_LENGTH = 100_000;

const syncEntitlementSchema = z.strictObject({
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH).nullable(),
});

interface BillingFunctions {
  syncEntitlement: Callable<'syncEntitlement'>;
}

export function createBillingFunctions(getDependencies: DependencyProvider): BillingFunctions {
  return {
    syncEntitlement: defineCallable(
      getDependencies,
      'syncEntitlement',
      syncEntitlementSchema,
      syncEntitlement,
    ),
  };
}
