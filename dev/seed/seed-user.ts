import { randomUUID } from 'node:crypto';

import { FREE_CONVERSATION_ID } from '@tendril/domain/ids';
import { AI_CONSENT_VERSION } from '@tendril/domain/limits';
import type { Profile } from '@tendril/domain/records';
import { addDays } from 'date-fns/addDays';

import { buildNewProfile } from '../../services/functions/src/account/create-account';
import { getProfileRef } from '../../services/functions/src/lib/user-refs';
import { seedConversation } from './seed-conversation';
import type { SeedScope } from './seed-scope';

export interface UserOptions extends Partial<Profile> {
  email?: string;
}

export interface SeededUser {
  uid: string;
  email: string;
  profile: Profile;
}

const SUBSCRIPTION_DAY_COUNT = 30;

function buildProfile(uid: string, now: Date, fields: Partial<Profile>): Profile {
  return {
    ...buildNewProfile(uid, { timezone: 'America/New_York', country: 'US' }, now),
    displayName: 'Sam',
    voiceEnabled: false,
    aiConsentVersion: AI_CONSENT_VERSION,
    aiConsentAt: now,
    subscriptionPlanId: fields.isSubscriber ? 'monthly' : null,
    subscriptionExpiresAt: fields.isSubscriber ? addDays(now, SUBSCRIPTION_DAY_COUNT) : null,
    ...fields,
  };
}

/** Creates an Auth user, a profile with AI consent, and the free conversation. */
export async function seedUser<Scope extends Omit<SeedScope, 'uid'>>(
  scope: Scope,
  { email = `${randomUUID()}@example.com`, ...profileFields }: UserOptions = {},
): Promise<Scope & SeededUser> {
  const { uid } = await scope.auth.createUser({ email, emailVerified: true });
  const profile = buildProfile(uid, scope.clock.getNow(), profileFields);
  const user = { ...scope, uid, email, profile };
  await Promise.all([
    getProfileRef(user).set(profile),
    seedConversation(user, { id: FREE_CONVERSATION_ID }),
  ]);
  return user;
}
