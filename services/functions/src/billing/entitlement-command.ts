import type { Entitlement } from '@tendril/domain/callables';
import { BILLING_PLAN_IDS } from '@tendril/domain/records';
import { z } from 'zod';

import { ignoreMissingUser } from '../auth/ignore-missing-user';
import { parseEmail } from '../auth/parse-email';
import type { Dependencies } from '../dependencies';
import { getPeriodEnd } from './billing-period';
import { endEntitlement, grantEntitlement, refreshEntitlement } from './entitlements';

const USAGE = `Usage:
  npm run entitlement -- show EMAIL
  npm run entitlement -- grant EMAIL ${BILLING_PLAN_IDS.join('|')}
  npm run entitlement -- end EMAIL`;

const argumentsSchema = z.union([
  z.tuple([z.literal('grant'), z.string(), z.enum(BILLING_PLAN_IDS)]),
  z.tuple([z.enum(['show', 'end']), z.string()]),
]);

function formatEntitlement({ isSubscriber, planId, expiresAtMs }: Entitlement): string {
  if (planId === null || expiresAtMs === null) return 'Never subscribed';
  const expiry = new Date(expiresAtMs).toISOString();
  return isSubscriber ? `Subscribed (${planId}) until ${expiry}` : `Not subscribed since ${expiry}`;
}

/** Runs the operator's command line, and returns the entitlement that results from it. */
export async function runEntitlementCommand(
  dependencies: Pick<Dependencies, 'auth' | 'firestore' | 'clock'>,
  commandArguments: string[],
): Promise<string> {
  const { data } = argumentsSchema.safeParse(commandArguments);
  if (!data) throw new Error(USAGE);
  const [action, email, planId] = data;
  const user = await ignoreMissingUser(dependencies.auth.getUserByEmail(parseEmail(email)));
  if (!user) throw new Error('No account has that address');

  const context = { ...dependencies, uid: user.uid };
  switch (action) {
    case 'show':
      return formatEntitlement(await refreshEntitlement(context));
    case 'end':
      return formatEntitlement(await endEntitlement(context));
    case 'grant': {
      const expiresAt = getPeriodEnd(planId, dependencies.clock.getNow());
      return formatEntitlement(await grantEntitlement(context, { planId, expiresAt }));
    }
  }
}
