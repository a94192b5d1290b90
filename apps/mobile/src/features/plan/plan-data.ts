import { getDaysPath, getUserDocumentPath } from '@tendril/domain/paths';
import type { Plan, PlanDay, SmallStep } from '@tendril/domain/records';

import { useProfile } from '@/features/account/profile-data';
import { useHistory } from '@/features/journal/history-data';
import {
  useMirroredDocument,
  useMirroredQuery,
  type QueryResult,
} from '@/lib/mirror/use-mirrored-query';

/** The newest plan. Its `data` is null, and its status `ready`, before the first plan. */
export function useCurrentPlan(): QueryResult<Plan | null> {
  const profile = useProfile();
  const planId = profile.data?.currentPlanId;
  const plan = useMirroredDocument<Plan>((uid) =>
    planId ? getUserDocumentPath(uid, 'plans', planId) : null,
  );
  return planId ? plan : { ...profile, data: null };
}

export function usePlanDays(planId: string | null): QueryResult<PlanDay[]> {
  return useMirroredQuery<PlanDay>((uid) =>
    planId ? { collectionPath: getDaysPath(uid, planId), orderBy: ['dayNumber', 'asc'] } : null,
  );
}

/** The ten newest steps, which include those of the current plan. The newest comes first. */
export function useSmallSteps(): QueryResult<SmallStep[]> {
  return useHistory<SmallStep>('smallSteps', 'recent');
}
