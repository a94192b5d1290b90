import type { DayScript, OutlineDay } from '../../../services/functions/src/plan/plan-schemas';

export type DayTemplate = Omit<OutlineDay, 'day'> & Omit<DayScript, 'instructions'>;
