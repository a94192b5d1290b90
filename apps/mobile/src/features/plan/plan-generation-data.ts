import type { CallableResponse } from '@tendril/domain/callables';
import { getProfilePath, getUserDocumentPath } from '@tendril/domain/paths';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServerNow } from '@/features/account/server-clock';
import { useCallable } from '@/lib/callable';
import { useIsOnline } from '@/lib/connectivity';
import { restartStaleListener } from '@/lib/mirror/query-registry';
import { useUid } from '@/lib/signed-in-user';
import { useReconnect } from '@/lib/use-reconnect';

import {
  getGenerationStatus,
  type GenerationRequest,
  type GenerationStatus,
} from './get-generation-status';
import { useCurrentPlan } from './plan-data';

interface PlanGeneration {
  status: GenerationStatus;
  error: unknown;
  isFirstPlan: boolean;
  requestPlan: () => void;
}

/** Calls `generatePlan` at mount and at reconnect. A failed plan waits for `requestPlan`. */
export function usePlanGeneration(): PlanGeneration {
  const generatePlan = useCallable('generatePlan');
  const uid = useUid();
  const plan = useCurrentPlan().data;
  const isOnline = useIsOnline();
  const now = useServerNow();
  const isPlanAwaited = plan?.status !== 'active' && plan?.status !== 'failed';
  const [request, setRequest] = useState<GenerationRequest>({
    isPending: isPlanAwaited,
    error: null,
  });

  function requestPlan(): void {
    setRequest({ isPending: true, error: null });
  }

  function finishRequest({ planId, status }: CallableResponse<'generatePlan'>): void {
    setRequest({ isPending: false, error: null });
    if (uid === null) return;
    restartStaleListener(uid, getProfilePath(uid), { currentPlanId: planId });
    restartStaleListener(uid, getUserDocumentPath(uid, 'plans', planId), { status });
  }

  const sendRequest = useEffectEvent(() => {
    generatePlan({}).then(finishRequest, (error: unknown) =>
      setRequest({ isPending: false, error }),
    );
  });
  useEffect(() => {
    if (request.isPending && isOnline) sendRequest();
  }, [request.isPending, isOnline]);

  useReconnect(() => {
    if (isPlanAwaited) requestPlan();
  });

  const status = getGenerationStatus(plan, request, isOnline, now);
  const isFirstPlan = !plan || (plan.planNumber === 1 && plan.status !== 'finished');
  return { status, error: request.error, isFirstPlan, requestPlan };
}
