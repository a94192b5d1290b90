import { INTRO_CONVERSATION_ID } from '@tendril/domain/ids';
import { getUserDocumentPath } from '@tendril/domain/paths';
import type { Conversation, Plan } from '@tendril/domain/records';
import { useState } from 'react';

import { useProfile } from '@/features/account/profile-data';
import { isPlanGenerated } from '@/features/plan/is-plan-generated';
import { useCurrentPlan } from '@/features/plan/plan-data';
import { useMirroredDocument } from '@/lib/mirror/use-mirrored-query';
import { useUid } from '@/lib/signed-in-user';

export type AccountStage = 'signedOut' | 'loading' | 'intro' | 'creatingPlan' | 'ready';

function isPastFirstGeneration(plan: Plan): boolean {
  return plan.planNumber > 1 || isPlanGenerated(plan);
}

/** Which part of the app the user is in. It follows stored data, so every device agrees. */
export function useAccountStage(): AccountStage {
  const uid = useUid();
  const profile = useProfile().data;
  const plan = useCurrentPlan().data;
  const isReady = plan !== null && isPastFirstGeneration(plan);
  const intro = useMirroredDocument<Conversation>((profileId) =>
    profile && !profile.currentPlanId
      ? getUserDocumentPath(profileId, 'conversations', INTRO_CONVERSATION_ID)
      : null,
  );
  // Between the profile naming the first plan and that plan's arrival, the stage must not change.
  const [uidWithFinishedIntro, setUidWithFinishedIntro] = useState<string | null>(null);
  if (intro.data?.stage === 'done' && uidWithFinishedIntro !== uid) setUidWithFinishedIntro(uid);
  // The same holds for each later plan.
  const [readyUid, setReadyUid] = useState<string | null>(null);
  if (isReady && readyUid !== uid) setReadyUid(uid);

  if (uid === null) return 'signedOut';
  if (!profile) return 'loading';
  const isNextPlanLoading = readyUid === uid && profile.currentPlanId !== null && plan === null;
  if (isReady || isNextPlanLoading) return 'ready';
  if (plan || uidWithFinishedIntro === uid) return 'creatingPlan';
  return profile.currentPlanId ? 'loading' : 'intro';
}
