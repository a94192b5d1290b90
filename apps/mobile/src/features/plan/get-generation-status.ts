import type { Plan } from '@tendril/domain/records';

import { getRefusalReason } from '@/lib/callable';

import { hasGenerationFailed } from './has-generation-failed';

export type GenerationStatus = 'generating' | 'failed' | 'offline' | 'active';

export interface GenerationRequest {
  isPending: boolean;
  /** The rejection of the latest `generatePlan` call, or null. */
  error: unknown;
}

export function getGenerationStatus(
  plan: Pick<Plan, 'status' | 'leaseExpiresAt'> | null,
  { isPending, error }: GenerationRequest,
  isOnline: boolean,
  now: Date,
): GenerationStatus {
  if (plan?.status === 'active') return 'active';
  if (!isOnline) return 'offline';
  if (isPending) return 'generating';
  if (plan && hasGenerationFailed(plan, now)) return 'failed';
  // A refusal is final. After a network failure, the server's attempt may still be running.
  const isAttemptRunning = plan?.status === 'generating' && getRefusalReason(error) === null;
  return error === null || isAttemptRunning ? 'generating' : 'failed';
}
