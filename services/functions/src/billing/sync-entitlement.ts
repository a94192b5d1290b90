import type { CallableRequest, Entitlement } from '@tendril/domain/callables';

import type { UserContext } from '../dependencies';
import { Refusal } from '../lib/refusal';
import { grantEntitlement, refreshEntitlement } from './entitlements';

export async function syncEntitlement(
  context: UserContext,
  { receipt }: CallableRequest<'syncEntitlement'>,
): Promise<Entitlement> {
  if (receipt === null) return refreshEntitlement(context);
  const purchase = await context.purchaseVerifier.verifyReceipt(context.uid, receipt);
  if (!purchase) throw new Refusal('invalidReceipt', 'receipt is not a purchase by the caller');
  return grantEntitlement(context, purchase);
}
