import type { CallableName } from '@tendril/domain/callables';
import type { ScheduleFunction } from 'firebase-functions/scheduler';

import { createAccountFunctions } from './account/account-functions';
import { createAuthFunctions } from './auth/auth-functions';
import { createBillingFunctions } from './billing/billing-functions';
import { createChatFunctions } from './chat/chat-functions';
import { createDayFunctions } from './days/day-functions';
import type { Callable, DependencyProvider } from './lib/define-callable';
import { createMemoryFunctions } from './memory/memory-functions';
import { createPlanFunctions } from './plan/plan-functions';
import { createSafetyFunctions } from './safety/safety-functions';
import { createVoiceFunctions } from './voice/voice-functions';

type CloudFunctions = { [Name in CallableName]: Callable<Name> } & {
  unlockDays: ScheduleFunction;
  purgeDeletedAccounts: ScheduleFunction;
};

export function createFunctions(getDependencies: DependencyProvider): CloudFunctions {
  return {
    ...createAuthFunctions(getDependencies),
    ...createAccountFunctions(getDependencies),
    ...createBillingFunctions(getDependencies),
    ...createPlanFunctions(getDependencies),
    ...createDayFunctions(getDependencies),
    ...createChatFunctions(getDependencies),
    ...createSafetyFunctions(getDependencies),
    ...createMemoryFunctions(getDependencies),
    ...createVoiceFunctions(getDependencies),
  };
}
