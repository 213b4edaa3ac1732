import type { PushPayload } from '@bramble/core';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { collections } from '../shared/firestore';

/** Queues payload for deliverPushJob, so the caller's latency is independent of the recipient count. */
export function createPushJob(transaction: Transaction, payload: PushPayload): void {
  transaction.create(collections.pushJobs.doc(), {
    ...payload,
    createdAt: FieldValue.serverTimestamp(),
  });
}
