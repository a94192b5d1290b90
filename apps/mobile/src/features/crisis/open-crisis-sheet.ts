import type { CrisisCategory } from '@tendril/domain/records';
import { create } from 'zustand';

import { navigateToCrisisRoute } from '@/lib/crisis-route';
import { useSignedInUser } from '@/lib/signed-in-user';
import { readUserValue, writeUserValue } from '@/lib/user-storage';

import { recordLocalCrisis } from './local-crisis';

/** Covers the time until the stored mark of a message is written. */
const useHandledMessages = create<Record<string, true>>(() => ({}));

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
  if (useHandledMessages.getState()[messageKey]) return;
  useHandledMessages.setState({ [messageKey]: true });

  const storageName = `crisis-sheet:${messageId}`;
  if ((await readUserValue(uid, storageName)) === true) return;
  navigateToCrisisRoute({ category, origin: 'conversation' });
  // A full storage must not fail the message. At worst the sheet opens again after a restart.
  await Promise.allSettled([writeUserValue(uid, storageName, true), recordLocalCrisis()]);
}
