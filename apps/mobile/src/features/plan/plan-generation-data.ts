import { useEffect, useEffectEvent, useState } from 'react';

import { useServerNow } from '@/features/account/server-clock';
import { useCallable } from '@/lib/callable';
import { useIsOnline } from '@/lib/connectivity';

import { hasGenerationFailed } from './has-generation-failed';
import { useCurrentPlan } from './plan-data';

interface PlanGeneration {
  status: 'generating' | 'failed' | 'offline' | 'active';
  /** The rejection of the latest `generatePlan` call, or null. */
  error: unknown;
  isFirstPlan: boolean;
  requestPlan: () => Promise<void>;
}

/**
 * Calls `generatePlan` at mount and at reconnect, unless the plan has failed: that waits for
 * Retry. The stored plan decides the status, because an attempt outlives its call.
 */
export function usePlanGeneration(): PlanGeneration {
  const generatePlan = useCallable('generatePlan');
  const plan = useCurrentPlan().data;
  const isOnline = useIsOnline();
  const now = useServerNow();
  const [request, setRequest] = useState<{ isPending: boolean; error: unknown }>({
    isPending: false,
    error: null,
  });

  async function requestPlan(): Promise<void> {
    setRequest({ isPending: true, error: null });
    await generatePlan({}).then(
      () => setRequest({ isPending: false, error: null }),
      (error: unknown) => setRequest({ isPending: false, error }),
    );
  }

  const requestMissingPlan = useEffectEvent(() => {
    if (plan?.status !== 'active' && plan?.status !== 'failed') void requestPlan();
  });
  useEffect(() => {
    if (isOnline) requestMissingPlan();
  }, [isOnline]);

  function getStatus(): PlanGeneration['status'] {
    if (plan?.status === 'active') return 'active';
    if (!isOnline) return 'offline';
    if (request.isPending) return 'generating';
    if (plan && hasGenerationFailed(plan, now)) return 'failed';
    return request.error !== null && plan?.status !== 'generating' ? 'failed' : 'generating';
  }

  const isFirstPlan = !plan || (plan.planNumber === 1 && plan.status !== 'finished');
  return { status: getStatus(), error: request.error, isFirstPlan, requestPlan };
}
