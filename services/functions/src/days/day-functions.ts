import { MAX_SMALL_STEP_LENGTH } from '@tendril/domain/limits';
import type { ScheduleFunction } from 'firebase-functions/scheduler';
import { z } from 'zod';

import { defineCallable, type Callable, type DependencyProvider } from '../lib/define-callable';
import { defineSchedule } from '../lib/define-schedule';
import { dayNumberSchema, documentIdSchema } from '../lib/field-schemas';
import { completeDay } from './complete-day';
import { unlockDays } from './unlock-days';

const completeDaySchema = z.strictObject({
  planId: documentIdSchema,
  dayNumber: dayNumberSchema,
  smallStepText: z.string().trim().min(1).max(MAX_SMALL_STEP_LENGTH),
});

interface DayFunctions {
  completeDay: Callable<'completeDay'>;
  unlockDays: ScheduleFunction;
}

export function createDayFunctions(getDependencies: DependencyProvider): DayFunctions {
  return {
    completeDay: defineCallable(getDependencies, 'completeDay', completeDaySchema, completeDay),
    unlockDays: defineSchedule(getDependencies, 'unlockDays', unlockDays),
  };
}
