import { hasAiConsent } from '@tendril/domain/access';
import { useEffect } from 'react';

import { isPlanGenerated } from '@/features/plan/is-plan-generated';
import { useCurrentPlan } from '@/features/plan/plan-data';
import { callFunction } from '@/lib/callable';
import { useServices } from '@/lib/services';

import { useProfile } from './profile-data';

/** Extracts memories at launch, and from the intro or check-in once its plan is active. */
export function useMissedExtraction(): void {
  const { firebase, crashReporter } = useServices();
  const profile = useProfile().data;
  const { data: plan, isSynced } = useCurrentPlan();
  const isPlanReady = isSynced && plan !== null && isPlanGenerated(plan);
  const canExtract = isPlanReady && profile !== null && hasAiConsent(profile);

  useEffect(() => {
    if (!canExtract) return;
    callFunction(firebase.functions, 'extractMemories', {}).catch((error: unknown) => {
      crashReporter.reportError('extractMemories', error);
    });
  }, [canExtract, firebase, crashReporter]);
}
