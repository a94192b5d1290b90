import type { Plan, PlanDay } from '@tendril/domain/records';

import type { QueryResult } from '@/lib/mirror/use-mirrored-query';

import { isPlanGenerated } from './is-plan-generated';
import { useCurrentPlan, usePlanDays } from './plan-data';

export interface PlanWithDays {
  plan: Plan;
  /** Empty while the plan is generating or failed. */
  days: PlanDay[];
}

/** `data` is null until both the current plan and its days are loaded. */
export function usePlanWithDays(): QueryResult<PlanWithDays | null> {
  const planResult = useCurrentPlan();
  const plan = planResult.data;
  const hasDays = plan !== null && isPlanGenerated(plan);
  const daysResult = usePlanDays(hasDays ? plan.id : null);

  if (!hasDays) return { ...planResult, data: plan && { plan, days: [] } };
  return {
    ...daysResult,
    data: daysResult.data.length > 0 ? { plan, days: daysResult.data } : null,
  };
}
