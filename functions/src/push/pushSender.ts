import type { DeviceToken, PushPayload } from '@bramble/core';

export interface OutgoingMessage {
  jobId: string;
  payload: PushPayload;
}

export interface PushSender {
  /** Sends message to each device once, however often it is called with the same jobId. */
  sendMessage(deviceTokens: DeviceToken[], message: OutgoingMessage): Promise<void>;
}
