import { pushMessageSchema, type PushMessage } from '@bramble/core';
import {
  collection,
  doc,
  getDocsFromServer,
  query,
  serverTimestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

import { parseDocuments, subscribeToQuery, type Observer } from './snapshots';
import type { FirebaseHandles, Unsubscribe } from '../services';

export interface PushInbox {
  fetchUnreceived: () => Promise<PushMessage[]>;
  subscribeToUnreceived: (observer: Observer<PushMessage[]>) => Unsubscribe;
  markReceived: (messageId: string) => Promise<void>;
}

/** The member's push messages that are addressed to one device token. */
export function createPushInbox(
  { firestore }: FirebaseHandles,
  userId: string,
  token: string,
): PushInbox {
  const messages = collection(firestore, 'users', userId, 'pushMessages');
  const unreceivedQuery = query(
    messages,
    where('token', '==', token),
    where('receivedAt', '==', null),
  );
  return {
    fetchUnreceived: async () =>
      parseDocuments(await getDocsFromServer(unreceivedQuery), pushMessageSchema),
    subscribeToUnreceived: (observer) =>
      subscribeToQuery(unreceivedQuery, pushMessageSchema, observer),
    markReceived: (messageId) =>
      updateDoc(doc(messages, messageId), { receivedAt: serverTimestamp() }),
  };
}
