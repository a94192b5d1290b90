import type { CrisisCategory } from '@tendril/domain/records';
import { router } from 'expo-router';

import { useSignedInUser } from '@/lib/signed-in-user';
import { readUserValue, writeUserValue } from '@/lib/user-storage';

let isSheetMounted = false;
const handledMessageIds = new Set<string>();

/** The sheet calls this when it mounts. Returns the function to call when it unmounts. */
export function registerCrisisSheet(): () => void {
  isSheetMounted = true;
  return () => {
    isSheetMounted = false;
  };
}

/** Opens the sheet, or returns to the one that is already open. `category` orders its lines. */
export function openCrisisSheet(category?: CrisisCategory): void {
  const href = { pathname: '/crisis', params: category ? { category } : {} } as const;
  if (isSheetMounted) router.dismissTo(href);
  else router.navigate(href);
}

/** Opens the sheet unless it was opened for `messageId` on this phone before. Never rejects. */
export async function openCrisisSheetOnce(
  messageId: string,
  category?: CrisisCategory,
): Promise<void> {
  const { uid } = useSignedInUser.getState();
  if (!uid || handledMessageIds.has(messageId)) return;
  handledMessageIds.add(messageId);

  const storageName = `crisis-sheet:${messageId}`;
  if ((await readUserValue(uid, storageName)) === true) return;
  openCrisisSheet(category);
  // A full storage must not fail the message. At worst the sheet opens again after a restart.
  await Promise.allSettled([writeUserValue(uid, storageName, true)]);
}
