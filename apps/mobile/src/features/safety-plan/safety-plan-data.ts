import { getUserCollectionPath } from '@tendril/domain/paths';
import type { SafetyPlanItem } from '@tendril/domain/records';

import { useMirroredQuery, type QueryResult } from '@/lib/mirror/use-mirrored-query';
import { queueDelete, queueSave, useWithPendingWrites } from '@/lib/pending-writes';

/** Every item, the oldest first, with the saves and deletes that are not confirmed yet. */
export function useSafetyPlan(): QueryResult<SafetyPlanItem[]> {
  const stored = useMirroredQuery<SafetyPlanItem>((uid) => ({
    collectionPath: getUserCollectionPath(uid, 'safetyPlanItems'),
  }));
  const items = useWithPendingWrites('safetyPlanItems', stored.data);
  return {
    ...stored,
    data: [...items].sort(
      (first, second) => first.createdAt.getTime() - second.createdAt.getTime(),
    ),
    status: items.length > 0 ? 'ready' : stored.status,
  };
}

export function saveSafetyPlanItem(item: SafetyPlanItem): void {
  queueSave('safetyPlanItems', item);
}

export function deleteSafetyPlanItem(itemId: string): void {
  queueDelete('safetyPlanItems', itemId);
}
