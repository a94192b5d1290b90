import { MAX_SMALL_STEP_LENGTH, PLAN_DAY_COUNT } from '@tendril/domain/limits';
import { EXERCISE_IDS } from '@tendril/domain/records';
import { containsMedicalAdvice } from '@tendril/domain/safety/output-check';
import { z } from 'zod';

import { dayNumberSchema } from '../lib/field-schemas';

// Each length is about twice what the prompt asks for, so a wordy model does not use up a retry.
function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine((text) => !containsMedicalAdvice(text));
}

function hasUniqueValues(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}

// The field names are short because every token of the outline delays all ten days.
const outlineDaySchema = z.object({
  day: dayNumberSchema,
  topic: createTextSchema(30),
  title: createTextSchema(60),
  exercise: z.enum(EXERCISE_IDS),
});

export const planOutlineSchema = z.object({
  title: createTextSchema(60),
  days: z
    .array(outlineDaySchema)
    .length(PLAN_DAY_COUNT)
    .refine((days) => hasUniqueValues(days.map(({ day }) => day))),
});

export const dayScriptSchema = z.object({
  intention: createTextSchema(48),
  introduction: createTextSchema(600),
  prompts: z.array(createTextSchema(300)).min(2).max(4),
  instructions: createTextSchema(500),
  stepSuggestions: z
    .array(createTextSchema(MAX_SMALL_STEP_LENGTH))
    .length(3)
    .refine(hasUniqueValues),
});

export type OutlineDay = z.infer<typeof outlineDaySchema>;
export type PlanOutline = z.infer<typeof planOutlineSchema>;
export type DayScript = z.infer<typeof dayScriptSchema>;
