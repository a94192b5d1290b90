import type { Plan } from '@tendril/domain/records';
import { addHours } from 'date-fns/addHours';

import type { SeedScope } from '../../dev/seed/seed-scope';
import { writeRecords } from '../../dev/seed/write-records';
import {
  getDaysCollection,
  getProfileRef,
  getUserCollection,
} from '../../services/functions/src/lib/user-refs';
import type { Seed } from './seeds';

// Each is within a few characters of the plan schema's limit.
const LONGEST_TITLE = 'Understanding the responsibilities that keep you up at night';
const LONGEST_TOPIC = 'Relationships and expectations';
const LONGEST_INTENTION = 'notice what uncomfortable conversations ask';

async function readPlanId(scope: SeedScope): Promise<string> {
  const planId = (await getProfileRef(scope).get()).data()?.currentPlanId;
  if (!planId) throw new Error(`User ${scope.uid} has no currentPlanId`);
  return planId;
}

export const seedLongestPlanTexts: Seed = async (scope) => {
  const planId = await readPlanId(scope);
  const { docs } = await getDaysCollection(scope, planId).get();
  const dayTexts = { title: LONGEST_TITLE, topic: LONGEST_TOPIC, intention: LONGEST_INTENTION };
  return Promise.all([
    getProfileRef(scope).update({ displayName: 'سارة 🌱' }),
    getUserCollection(scope, 'plans').doc(planId).update({ title: LONGEST_TITLE }),
    ...docs.map((day) => day.ref.update(dayTexts)),
  ]);
};

async function addSecondPlan(
  scope: SeedScope,
  attempt: Pick<Plan, 'status' | 'leaseExpiresAt'>,
): Promise<unknown> {
  const id = 'second-plan';
  await writeRecords(getUserCollection(scope, 'plans'), [
    {
      id,
      planNumber: 2,
      title: '',
      startedAt: scope.clock.getNow(),
      completedDayCount: 0,
      nextUnlockAt: null,
      ...attempt,
    },
  ]);
  return getProfileRef(scope).update({ currentPlanId: id });
}

export const addFailedPlan: Seed = (scope) =>
  addSecondPlan(scope, { status: 'failed', leaseExpiresAt: null });

export const addGeneratingPlan: Seed = (scope) =>
  addSecondPlan(scope, { status: 'generating', leaseExpiresAt: addHours(scope.clock.getNow(), 1) });
