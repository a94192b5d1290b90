import type { Plan } from '@tendril/domain/records';

/** Also true for an attempt whose function died, which leaves the plan `generating`. */
export function hasGenerationFailed(
  { status, leaseExpiresAt }: Pick<Plan, 'status' | 'leaseExpiresAt'>,
  now: Date,
): boolean {
  return status === 'failed' || (leaseExpiresAt !== null && leaseExpiresAt <= now);
}
