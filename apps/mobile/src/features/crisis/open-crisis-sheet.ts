import type { CrisisCategory } from '@tendril/domain/records';

import { navigateToCrisisRoute } from '@/lib/crisis-route';
import { useSignedInUser } from '@/lib/signed-in-user';
import { readUserValue, writeUserValue } from '@/lib/user-storage';

import { recordLocalCrisis } from './local-crisis';

const handledMessageKeys = new Set<string>();

/** Never stacks two sheets. Pass `category` when a crisis was detected: it orders the lines. */
export function openCrisisSheet(category?: CrisisCategory): void {
  navigateToCrisisRoute({ category });
  if (category) void recordLocalCrisis();
}

/** Opens the sheet unless it was opened for `messageId` on this phone before. Never rejects. */
export async function openCrisisSheetOnce(
  messageId: string,
  category?: CrisisCategory,
): Promise<void> {
  const { uid } = useSignedInUser.getState();
  if (!uid) return;
  const messageKey = `${uid}/${messageId}`;
  if (handledMessageKeys.has(messageKey)) return;
  handledMessageKeys.add(messageKey);

  const storageName = `crisis-sheet:${messageId}`;
  if ((await readUserValue(uid, storageName)) === true) return;
  navigateToCrisisRoute({ category, origin: 'conversation' });
  // A full storage must not fail the message. At worst the sheet opens again after a restart.
  await Promise.allSettled([writeUserValue(uid, storageName, true), recordLocalCrisis()]);
}
