import { EXERCISES } from '@tendril/domain/exercises/catalog';
import { getDayId } from '@tendril/domain/ids';
import type { PlanDay } from '@tendril/domain/records';

import type { PlanContent } from './request-plan-content';

/** The day records of a plan that turns active at `now`: Day 1 is available, the rest locked. */
export function buildPlanDays(planId: string, content: PlanContent, now: Date): PlanDay[] {
  return content.days.map(({ day: dayNumber, exercise: exerciseId, instructions, ...script }) => {
    const { type, durationSec } = EXERCISES[exerciseId];
    const isFirstDay = dayNumber === 1;
    return {
      ...script,
      id: getDayId(planId, dayNumber),
      planId,
      dayNumber,
      exercise: { exerciseId, type, instructions, durationSec },
      state: isFirstDay ? 'available' : 'locked',
      reflection: null,
      unlockedAt: isFirstDay ? now : null,
      startedAt: null,
      completedAt: null,
    };
  });
}
