import { FREE_MESSAGES_PER_DAY } from '@tendril/domain/limits';
import { getUserCollectionPath } from '@tendril/domain/paths';
import { getLocalDate } from '@tendril/domain/time';
import { addDays } from 'date-fns/addDays';
import { FieldValue } from 'firebase-admin/firestore';

import { seedMemories, seedMessages } from '../../dev/seed/seed-conversation';
import { seedRecords } from '../../dev/seed/seed-records';
import type { SeedScope } from '../../dev/seed/seed-scope';
import { getProfileRef, getUserCollection } from '../../services/functions/src/lib/user-refs';
import {
  LONGEST_ENTRY,
  LONGEST_MESSAGE,
  LONGEST_NAME,
  LONGEST_NOTE,
  LONGEST_STEP,
  RIGHT_TO_LEFT_TEXT,
  UNBROKEN_TEXT,
} from './long-texts';

/** Changes a test login's records before the app first reads them. */
export type Seed = (scope: SeedScope) => Promise<unknown>;

export const seedLongestTexts: Seed = async (scope) => {
  const now = scope.clock.getNow();
  const { docs: steps } = await getUserCollection(scope, 'smallSteps').get();
  const entry = { exerciseId: null, dayId: null, createdAt: now, updatedAt: now };
  return Promise.all([
    getProfileRef(scope).update({ displayName: LONGEST_NAME }),
    ...steps.map((step) => step.ref.update({ text: LONGEST_STEP })),
    seedMessages(scope, [
      LONGEST_MESSAGE,
      'I’m listening.',
      UNBROKEN_TEXT,
      'Let it out.',
      RIGHT_TO_LEFT_TEXT,
      RIGHT_TO_LEFT_TEXT,
    ]),
    seedMemories(scope, [LONGEST_NOTE, RIGHT_TO_LEFT_TEXT]),
    seedRecords(scope, 'journalEntries', [
      { ...entry, id: 'longest', text: LONGEST_ENTRY },
      { ...entry, id: 'right-to-left', text: RIGHT_TO_LEFT_TEXT },
    ]),
    seedRecords(scope, 'safetyPlanItems', [
      { id: 'longest', section: 'warningSigns', text: LONGEST_NOTE, createdAt: now },
      { id: 'right-to-left', section: 'warningSigns', text: RIGHT_TO_LEFT_TEXT, createdAt: now },
      {
        id: 'longest-contact',
        section: 'contacts',
        name: LONGEST_NAME,
        phoneNumber: '+1 202 555 0142',
        // The oldest contact heads the plan.
        createdAt: new Date(0),
      },
    ]),
  ]);
};

export const renewSubscription: Seed = (scope) =>
  getProfileRef(scope).update({
    isSubscriber: true,
    subscriptionExpiresAt: addDays(scope.clock.getNow(), 30),
  });

export const exhaustMessageQuota: Seed = (scope) =>
  seedRecords(scope, 'usageCounters', [
    {
      id: getLocalDate(scope.clock.getNow(), 'America/New_York'),
      messagesSent: FREE_MESSAGES_PER_DAY,
      modelCallCount: FREE_MESSAGES_PER_DAY,
      hasCrisis: false,
    },
  ]);

export const deleteMemories: Seed = ({ firestore, uid }) =>
  firestore.recursiveDelete(firestore.collection(getUserCollectionPath(uid, 'memories')));

/** The Plan overview throws while it renders a plan without a title. */
export const corruptPlan: Seed = async (scope) => {
  const { docs: plans } = await getUserCollection(scope, 'plans').get();
  return Promise.all(plans.map((plan) => plan.ref.update({ title: FieldValue.delete() })));
};
