import type { BillingPlanId } from '@tendril/domain/records';

interface PlanTerms {
  name: string;
  billingText: string;
  /** Follows a price. */
  periodText: string;
}

export const PLAN_TERMS: Record<BillingPlanId, PlanTerms> = {
  weekly: { name: 'Weekly', billingText: 'Billed every week', periodText: 'a week' },
  monthly: { name: 'Monthly', billingText: 'Billed every month', periodText: 'a month' },
  twelveWeek: {
    name: '12 weeks',
    billingText: 'Billed every 12 weeks',
    periodText: 'every 12 weeks',
  },
};
