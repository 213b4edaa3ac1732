import { FUNCTIONS_REGION, pushPayloadSchema } from '@bramble/core';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { createFirestorePushSender } from './firestorePushSender';
import { readRecipientTokens } from './recipients';
import { collections, firestore, parseSnapshot } from '../shared/firestore';

/** The maximum for an event-driven function. */
const TIMEOUT_SECONDS = 540;

const pushSender = createFirestorePushSender(firestore);

/** Sends a job to its recipients and then deletes it, so pushJobs holds only unfinished jobs. */
export const deliverPushJob = onDocumentCreated(
  {
    document: 'pushJobs/{jobId}',
    region: FUNCTIONS_REGION,
    retry: true,
    timeoutSeconds: TIMEOUT_SECONDS,
  },
  async ({ params: { jobId } }) => {
    const jobRef = collections.pushJobs.doc(jobId);
    const payload = parseSnapshot(await jobRef.get(), pushPayloadSchema);
    // A trigger event can be delivered again after its job has finished.
    if (payload === null) {
      return;
    }
    for await (const deviceTokens of readRecipientTokens(payload)) {
      await pushSender.sendMessage(deviceTokens, { jobId, payload });
    }
    await jobRef.delete();
  },
);
