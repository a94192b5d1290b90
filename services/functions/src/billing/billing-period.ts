import type { BillingPlanId } from '@tendril/domain/records';
import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';

const BILLING_PERIODS: Record<BillingPlanId, Duration> = {
  weekly: { weeks: 1 },
  monthly: { months: 1 },
  twelveWeek: { weeks: 12 },
};

export function getPeriodEnd(planId: BillingPlanId, periodStart: Date): Date {
  return add(periodStart, BILLING_PERIODS[planId]);
}
