import { getMessagesPath, getUserDocumentPath } from '@tendril/domain/paths';
import type { Conversation, Message, ReplyReport } from '@tendril/domain/records';
import {
  collection,
  doc,
  getDoc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  updateDoc,
  type CollectionReference,
} from 'firebase/firestore';

import { decodeSnapshot } from '@/lib/mirror/query-listener';
import {
  useMirroredDocument,
  useMirroredQuery,
  type QueryResult,
} from '@/lib/mirror/use-mirrored-query';
import { queueSave } from '@/lib/pending-writes';
import { useServices } from '@/lib/services';
import { useUid } from '@/lib/signed-in-user';

import { MESSAGE_PAGE_SIZE } from './merge-latest-page';

export function useConversation(conversationId: string): QueryResult<Conversation | null> {
  return useMirroredDocument<Conversation>((uid) =>
    getUserDocumentPath(uid, 'conversations', conversationId),
  );
}

/** One page of messages, the newest first. */
export function useLatestMessages(conversationId: string): QueryResult<Message[]> {
  return useMirroredQuery<Message>((uid) => ({
    collectionPath: getMessagesPath(uid, conversationId),
    orderBy: ['createdAt', 'desc'],
    limit: MESSAGE_PAGE_SIZE,
  }));
}

/** A write stays pending while there is no connection, so the caller sets a timeout. */
interface MessageAccess {
  createMessage: (message: Message) => Promise<void>;
  updateStatus: (messageId: string, status: 'sending' | 'failed') => Promise<void>;
  /** The page that precedes `messageId`, the newest first. */
  fetchPageBefore: (messageId: string) => Promise<Message[]>;
}

export function useMessageAccess(conversationId: string): MessageAccess {
  const { firestore } = useServices().firebase;
  const uid = useUid();

  function getCollection(): CollectionReference {
    if (uid === null) throw new Error(`Conversation ${conversationId} requires a signed-in user`);
    return collection(firestore, getMessagesPath(uid, conversationId));
  }

  return {
    createMessage: async ({ id, role, text, inputMode }) => {
      const fields = { role, text, inputMode, status: 'sending', createdAt: serverTimestamp() };
      await setDoc(doc(getCollection(), id), fields);
    },
    updateStatus: async (messageId, status) => {
      await updateDoc(doc(getCollection(), messageId), { status });
    },
    fetchPageBefore: async (messageId) => {
      // A Date lacks Firestore's microseconds, so only the document is an exact cursor.
      const cursor = await getDoc(doc(getCollection(), messageId));
      const page = [orderBy('createdAt', 'desc'), startAfter(cursor), limit(MESSAGE_PAGE_SIZE)];
      const snapshot = await getDocsFromServer(query(getCollection(), ...page));
      // The security rules and the server's typed writes guarantee the shape of stored messages.
      return snapshot.docs.map(decodeSnapshot) as Message[];
    },
  };
}

export function reportReply(report: ReplyReport): void {
  queueSave('replyReports', report);
}
