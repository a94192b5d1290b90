import { BILLING_PLAN_IDS } from '@tendril/domain/records';
import { z } from 'zod';

import { getPeriodEnd } from '../../services/functions/src/billing/billing-period';
import type { PurchaseVerifier } from '../../services/functions/src/dependencies';

const receiptSchema = z.object({
  uid: z.string(),
  planId: z.enum(BILLING_PLAN_IDS),
  purchasedAt: z.coerce.date(),
});

/** Accepts the fake store's receipts, which are unsigned query strings. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  verifyReceipt(uid, receipt) {
    const { data } = receiptSchema.safeParse(Object.fromEntries(new URLSearchParams(receipt)));
    if (data?.uid !== uid) return Promise.resolve(null);
    const { planId, purchasedAt } = data;
    return Promise.resolve({ planId, expiresAt: getPeriodEnd(planId, purchasedAt) });
  },
};
