import { FUNCTIONS_REGION, pushPayloadSchema } from '@bramble/core';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { firestorePushSender } from './firestorePushSender';
import { readRecipientTokens } from './recipients';
import { collections } from '../shared/firestore';

/** The maximum for an event-driven function. */
const TIMEOUT_SECONDS = 540;

/** Sends a job to its recipients and then deletes it, so pushJobs holds only unfinished jobs. */
export const deliverPushJob = onDocumentCreated(
  {
    document: 'pushJobs/{jobId}',
    region: FUNCTIONS_REGION,
    retry: true,
    timeoutSeconds: TIMEOUT_SECONDS,
  },
  async ({ data: job, params: { jobId } }) => {
    const payload = pushPayloadSchema.parse(job?.data());
    for await (const deviceTokens of readRecipientTokens(payload)) {
      await firestorePushSender.sendMessage(deviceTokens, { jobId, payload });
    }
    await collections.pushJobs.doc(jobId).delete();
  },
);
