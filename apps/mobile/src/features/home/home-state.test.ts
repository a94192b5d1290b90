import type { PlanWithDays } from '@/features/plan/use-plan-with-days';

import { hasSkippedDay } from './home-state';

const NOW = new Date(2027, 2, 10, 2);
const EARLY_YESTERDAY = new Date(2027, 2, 9, 0, 30);
const TWO_NIGHTS_AGO = new Date(2027, 2, 8, 23);

function createPlan(status: string, completedAt: Date | null, startedAt: Date | null = null) {
  return {
    plan: { status, startedAt: new Date(2027, 2, 1) },
    days: [
      { startedAt: completedAt, completedAt },
      { startedAt, completedAt: null },
    ],
  } as PlanWithDays;
}

it.each([
  ['a day completed early yesterday', createPlan('active', EARLY_YESTERDAY), false],
  ['a day completed two nights ago', createPlan('active', TWO_NIGHTS_AGO), true],
  ['a session started today after a gap', createPlan('active', TWO_NIGHTS_AGO, NOW), false],
  ['an old plan without a session', createPlan('active', null), true],
  ['a finished plan', createPlan('finished', TWO_NIGHTS_AGO), false],
])('hasSkippedDay judges %s', (_description, plan, expected) => {
  expect(hasSkippedDay(plan, NOW)).toBe(expected);
});
