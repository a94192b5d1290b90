import { PLAN_DAY_COUNT } from '@tendril/domain/limits';
import { z } from 'zod';

/** Excludes `/` and Firestore's reserved `__name__` form, so an id cannot address another path. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);

export const dayNumberSchema = z.int().min(1).max(PLAN_DAY_COUNT);
