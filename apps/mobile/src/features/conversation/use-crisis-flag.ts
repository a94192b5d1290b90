import type { Message } from '@tendril/domain/records';
import { useEffect } from 'react';

import { useIsAppLocked } from '@/features/app-lock/app-lock-store';
import { MAX_CRISIS_AGE_MS, readLocalCrisisAt } from '@/features/crisis/local-crisis';
import { openCrisisSheetOnce } from '@/features/crisis/open-crisis-sheet';
import { useUid } from '@/lib/signed-in-user';

async function openSheetForFlag(uid: string, message: Message): Promise<void> {
  if (Date.now() - message.createdAt.getTime() > MAX_CRISIS_AGE_MS) return;
  const shownAt = await readLocalCrisisAt(uid);
  if (shownAt && shownAt >= message.createdAt) return;
  await openCrisisSheetOnce(message.id, message.crisisCategory);
}

/** Opens the Crisis sheet for a flag that arrives without the answer of `chatReply`. */
export function useCrisisFlag(latestPage: Message[]): void {
  const uid = useUid();
  const isLocked = useIsAppLocked();
  const message = latestPage.find(({ role, crisisFlag }) => role === 'user' && crisisFlag);
  useEffect(() => {
    if (uid !== null && message && !isLocked) void openSheetForFlag(uid, message);
  }, [uid, message, isLocked]);
}
