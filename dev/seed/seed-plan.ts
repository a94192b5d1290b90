import { randomUUID } from 'node:crypto';

import { EXERCISES } from '@tendril/domain/exercises/catalog';
import { getDayId } from '@tendril/domain/ids';
import { PLAN_DAY_COUNT } from '@tendril/domain/limits';
import { EXERCISE_IDS, type ExerciseId, type Plan, type PlanDay } from '@tendril/domain/records';
import { getNextMidnight } from '@tendril/domain/time';
import { subDays } from 'date-fns/subDays';

import {
  getDaysCollection,
  getProfileRef,
  getUserCollection,
} from '../../services/functions/src/lib/user-refs';
import type { SeedScope } from './seed-scope';
import type { SeededUser } from './seed-user';
import { writeRecords } from './write-records';

export interface DayOptions extends Partial<PlanDay> {
  exerciseId?: ExerciseId;
}

export interface PlanOptions extends Partial<Plan> {
  /** True: the last completed day was completed now. False: yesterday, and the next is available. */
  isNextDayLocked?: boolean;
  /** Overrides by day number. */
  days?: Record<number, DayOptions>;
}

export interface SeededPlan {
  plan: Plan;
  days: PlanDay[];
}

function buildDay(
  planId: string,
  dayNumber: number,
  { exerciseId, ...fields }: DayOptions & { exerciseId: ExerciseId },
): PlanDay {
  const { type, durationSec, summary } = EXERCISES[exerciseId];
  return {
    id: getDayId(planId, dayNumber),
    planId,
    dayNumber,
    topic: 'Stress',
    title: `Session title ${dayNumber}`,
    intention: 'slow down',
    introduction: 'Today is about noticing where the pressure builds.',
    prompts: ['When does the day feel fullest?', 'What helps, even a little?'],
    exercise: { exerciseId, type, durationSec, instructions: summary },
    stepSuggestions: ['Take a short walk', 'Charge my phone in the kitchen', 'Text a friend'],
    state: 'locked',
    reflection: null,
    unlockedAt: null,
    startedAt: null,
    completedAt: null,
    ...fields,
  };
}

/** Writes a plan with its ten days, and makes it the user's current plan. */
export async function seedPlan(
  user: SeedScope & SeededUser,
  { isNextDayLocked = false, days: dayOptions = {}, ...planFields }: PlanOptions = {},
): Promise<SeededPlan> {
  const now = user.clock.getNow();
  const { completedDayCount = 0 } = planFields;
  const isFinished = completedDayCount === PLAN_DAY_COUNT;
  const todayNumber = isNextDayLocked ? completedDayCount : completedDayCount + 1;
  const plan: Plan = {
    id: randomUUID(),
    planNumber: 1,
    title: 'Learning to switch off',
    status: isFinished ? 'finished' : 'active',
    startedAt: subDays(now, todayNumber - 1),
    completedDayCount,
    nextUnlockAt:
      isNextDayLocked && !isFinished ? getNextMidnight(now, user.profile.timezone) : null,
    leaseExpiresAt: null,
    ...planFields,
  };

  function getProgress(dayNumber: number): Partial<PlanDay> {
    if (dayNumber > todayNumber) return {};
    const date = subDays(now, todayNumber - dayNumber);
    if (dayNumber > completedDayCount) return { state: 'available', unlockedAt: date };
    return { state: 'completed', unlockedAt: date, startedAt: date, completedAt: date };
  }

  const days = EXERCISE_IDS.slice(0, PLAN_DAY_COUNT).map((exerciseId, index) =>
    buildDay(plan.id, index + 1, {
      exerciseId,
      ...getProgress(index + 1),
      ...dayOptions[index + 1],
    }),
  );
  await writeRecords(getDaysCollection(user, plan.id), days);
  await writeRecords(getUserCollection(user, 'plans'), [plan]);
  await getProfileRef(user).update({ currentPlanId: plan.id });
  return { plan, days };
}
