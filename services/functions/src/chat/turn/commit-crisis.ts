import type { CrisisCategory, Message } from '@tendril/domain/records';
import { FieldValue } from 'firebase-admin/firestore';

import type { UserContext } from '../../dependencies';
import { requireProfile } from '../../lib/require-profile';
import { runTransaction } from '../../lib/run-transaction';
import { getUserCollection } from '../../lib/user-refs';
import { selectCrisisReply } from '../../safety/crisis-replies';
import { recordCrisis } from '../../safety/record-crisis';
import { selectUnscreenedMessages } from './screen-turn';
import {
  buildReply,
  readCurrentRecords,
  RELEASED_LEASE,
  selectEarlierMessages,
  type Turn,
} from './turn';

/**
 * Flags the message, writes its bundled reply and refunds its count. The message advances no script
 * and is never queued for extraction. A yes stands even when another attempt holds the lease.
 */
export async function commitCrisis(
  context: UserContext,
  turn: Turn,
  crisisCategory: CrisisCategory,
  recentMessages: Message[],
): Promise<void> {
  const { refs } = turn;
  const recentTexts = recentMessages.map(({ text }) => text);
  // Each unscreened message can be getting a crisis reply at this moment.
  const { length: skipCount } = selectUnscreenedMessages(
    selectEarlierMessages(turn, recentMessages),
  );
  const reply = buildReply(turn, selectCrisisReply(crisisCategory, recentTexts, skipCount));
  const crisisFields = { crisisFlag: true, crisisCategory };

  await runTransaction(context.firestore, async (transaction) => {
    const profile = requireProfile(await transaction.get(refs.profile));
    const current = await readCurrentRecords(transaction, turn);
    if (current?.message.crisisFlag) return;
    recordCrisis(context, transaction, profile, crisisCategory);
    if (!current) return;

    transaction.update(refs.conversation, {
      isAfterCrisis: true,
      stageStartedAt: FieldValue.serverTimestamp(),
      flaggedText: FieldValue.delete(),
    });
    transaction.set(refs.reply, { ...reply, ...crisisFields });
    transaction.update(refs.message, {
      ...crisisFields,
      ...RELEASED_LEASE,
      status: 'sent',
      usageCounterId: FieldValue.delete(),
    });
    const { usageCounterId } = current.message;
    if (usageCounterId === undefined) return;
    transaction.update(getUserCollection(context, 'usageCounters').doc(usageCounterId), {
      messagesSent: FieldValue.increment(-1),
    });
  });
}
