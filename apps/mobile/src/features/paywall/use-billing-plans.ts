import pTimeout from 'p-timeout';
import { useEffect, useState } from 'react';

import { useIsOnline } from '@/lib/connectivity';
import { useServices, type BillingPlan } from '@/lib/services';

export const PLANS_TIMEOUT_MS = 30_000;

export interface BillingPlans {
  plans: BillingPlan[];
  status: 'loading' | 'ready' | 'unavailable' | 'error' | 'offline';
  reloadPlans: () => void;
}

export function useBillingPlans(): BillingPlans {
  const { billing, crashReporter } = useServices();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<BillingPlan[] | 'loading' | 'error'>('loading');
  const shouldLoad = isOnline && result === 'loading';

  useEffect(() => {
    if (!shouldLoad) return;
    pTimeout(billing.getPlans(), { milliseconds: PLANS_TIMEOUT_MS }).then(
      setResult,
      (error: unknown) => {
        crashReporter.reportError('getPlans', error);
        setResult('error');
      },
    );
  }, [billing, crashReporter, shouldLoad]);

  function reloadPlans(): void {
    setResult('loading');
  }

  if (!isOnline) return { plans: [], status: 'offline', reloadPlans };
  if (typeof result === 'string') return { plans: [], status: result, reloadPlans };
  return { plans: result, status: result.length > 0 ? 'ready' : 'unavailable', reloadPlans };
}
