import type { Plan } from '@tendril/domain/records';

export function isPlanGenerated({ status }: Pick<Plan, 'status'>): boolean {
  return status === 'active' || status === 'finished';
}
