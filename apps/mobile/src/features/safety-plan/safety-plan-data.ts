import { SAFETY_PLAN_ID } from '@tendril/domain/ids';
import { getUserDocumentPath } from '@tendril/domain/paths';
import type { SafetyPlan } from '@tendril/domain/records';

import { useMirroredDocument, type QueryResult } from '@/lib/mirror/use-mirrored-query';
import { queueSave, useWithPendingWrites } from '@/lib/pending-writes';

export type SafetyPlanContent = Omit<SafetyPlan, 'id' | 'updatedAt'>;

const EMPTY_CONTENT: SafetyPlanContent = {
  warningSigns: [],
  copingStrategies: [],
  placesAndPeople: [],
  contacts: [],
  environmentSteps: [],
};

/** A save replaces the whole plan, so edit only when the status is `ready`. */
export function useSafetyPlan(): QueryResult<SafetyPlanContent> {
  const stored = useMirroredDocument<SafetyPlan>((uid) =>
    getUserDocumentPath(uid, 'safetyPlans', SAFETY_PLAN_ID),
  );
  const [plan] = useWithPendingWrites('safetyPlans', stored.data ? [stored.data] : []);
  return plan ? { ...stored, data: plan, status: 'ready' } : { ...stored, data: EMPTY_CONTENT };
}

export function saveSafetyPlan(content: SafetyPlanContent): void {
  const plan: SafetyPlan = { ...content, id: SAFETY_PLAN_ID, updatedAt: new Date() };
  queueSave('safetyPlans', plan);
}
