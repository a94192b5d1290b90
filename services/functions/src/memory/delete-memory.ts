import type { CallableRequest } from '@tendril/domain/callables';
import { FieldValue } from 'firebase-admin/firestore';

import type { UserContext } from '../dependencies';
import { requireProfile } from '../lib/require-profile';
import { runTransaction } from '../lib/run-transaction';
import { getProfileRef, getUserCollection } from '../lib/user-refs';

/** Also moves `contextStartAt`, because any earlier message can repeat the fact. */
export async function deleteMemory(
  context: UserContext,
  { memoryId }: CallableRequest<'deleteMemory'>,
): Promise<null> {
  const profileRef = getProfileRef(context);
  const memoryRef = getUserCollection(context, 'memories').doc(memoryId);
  await runTransaction(context.firestore, async (transaction) => {
    requireProfile(await transaction.get(profileRef));
    if (!(await transaction.get(memoryRef)).exists) return;
    transaction.delete(memoryRef);
    transaction.update(profileRef, { contextStartAt: FieldValue.serverTimestamp() });
  });
  return null;
}
