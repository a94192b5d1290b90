import { FREE_CONVERSATION_ID } from '@tendril/domain/ids';
import { FieldValue } from 'firebase-admin/firestore';

import type { UserContext } from '../dependencies';
import { requireProfile } from '../lib/require-profile';
import { getMessagesCollection, getProfileRef, getUserCollection } from '../lib/user-refs';

const DELETE_PAGE_SIZE = 500;

/** Deletes the free conversation's messages. Memories and usage counters stay. */
export async function clearChat(context: UserContext): Promise<null> {
  requireProfile(await getProfileRef(context).get());
  // Written first, so that a running reply or extraction cannot commit during the deletion.
  const { writeTime } = await getUserCollection(context, 'conversations')
    .doc(FREE_CONVERSATION_ID)
    .update({
      clearedAt: FieldValue.serverTimestamp(),
      userMessageCount: 0,
      needsExtraction: false,
      unextractedMessageIds: [],
      flaggedText: FieldValue.delete(),
    });

  // A message that is sent during the deletion is newer than `writeTime` and stays.
  const pageQuery = getMessagesCollection(context, FREE_CONVERSATION_ID)
    .where('createdAt', '<=', writeTime)
    .orderBy('createdAt', 'desc')
    .select()
    .limit(DELETE_PAGE_SIZE);
  for (let page = await pageQuery.get(); !page.empty; page = await pageQuery.get()) {
    const batch = context.firestore.batch();
    for (const { ref } of page.docs) batch.delete(ref);
    await batch.commit();
  }
  return null;
}
