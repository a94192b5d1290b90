import type { Message } from '@tendril/domain/records';
import { useEffect } from 'react';

import { openCrisisSheetOnce } from '@/features/crisis/open-crisis-sheet';

// A phone that has just signed in must not open the sheet for last week's message.
const MAX_FLAG_AGE_MS = 60 * 60 * 1000;

/** Opens the Crisis sheet for a flag that arrives without the answer of `chatReply`. */
export function useCrisisFlag(latestPage: Message[]): void {
  const message = latestPage.find(({ role }) => role === 'user');
  useEffect(() => {
    if (!message?.crisisFlag || Date.now() - message.createdAt.getTime() > MAX_FLAG_AGE_MS) return;
    void openCrisisSheetOnce(message.id, message.crisisCategory);
  }, [message]);
}
