import type { PushPayload } from '@bramble/core';

import { createListeners } from './listeners';
import type { NotificationTarget, PushGateway } from '../../mobile/lib/services';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

export interface FakePushGateway extends PushGateway {
  emitMessage: (payload: PushPayload) => void;
  /** Simulates a tap on a message. */
  emitOpen: (target: NotificationTarget) => void;
}

/** Each call of collectMessages emits the next of scriptedMessages. */
export function createFakePushGateway(scriptedMessages: PushPayload[] = []): FakePushGateway {
  const remainingMessages = [...scriptedMessages];
  const receiveListeners = createListeners<PushPayload>();
  const openListeners = createListeners<NotificationTarget>();
  return {
    register: () => Promise.resolve(FAKE_PUSH_TOKEN),
    onReceive: receiveListeners.subscribe,
    onOpen: openListeners.subscribe,
    collectMessages: () => {
      const payload = remainingMessages.shift();
      if (payload) {
        receiveListeners.emit(payload);
      }
      return Promise.resolve();
    },
    emitMessage: receiveListeners.emit,
    emitOpen: openListeners.emit,
  };
}
