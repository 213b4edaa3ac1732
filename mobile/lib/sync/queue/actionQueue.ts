import { getActionTarget, queueEntrySchema, type Action, type QueueEntry } from './actions';
import { isPermanentError } from '../../api/errors';
import { createBackoffTimer } from '../../async/backoffTimer';
import { createSerialRunner } from '../../async/serialRunner';
import { awaitWithTimeout } from '../../async/timeout';
import { createId } from '../../createId';
import { logError, runDetached } from '../../logging';

export const SEND_TIMEOUT_MS = 15_000;

export interface ActionQueueOptions {
  getEntries: () => QueueEntry[];
  /** Updates getEntries at once, and resolves when the entries are persisted. */
  setEntries: (entries: QueueEntry[]) => Promise<void>;
  canSend: () => boolean;
  sendEntry: (entry: QueueEntry) => Promise<unknown>;
  /** Runs before the entry leaves the queue. */
  onSent: (entry: QueueEntry) => Promise<void>;
  /** Runs before a permanently rejected entry leaves the queue. */
  onRejected: (entry: QueueEntry, error: unknown) => Promise<void>;
}

export interface ActionQueue {
  /** Resolves when the action is persisted; it is sent afterwards. */
  enqueue: (action: Action) => Promise<void>;
  /** Sends the entries in order, and stops at the first transient failure. */
  flush: () => Promise<void>;
  /** Stops sending. An entry that is in flight stays queued. */
  close: () => void;
}

type SendResult = { isSent: true } | { isSent: false; error: unknown };

export function createActionQueue(options: ActionQueueOptions): ActionQueue {
  const { getEntries, setEntries } = options;
  const retryTimer = createBackoffTimer(() => runDetached('Queue flush', flush()));
  let isClosed = false;

  function getSendableEntry(): QueueEntry | undefined {
    return !isClosed && options.canSend() ? getEntries()[0] : undefined;
  }

  async function attemptSend(entry: QueueEntry): Promise<SendResult> {
    const markedEntries = getEntries().map((other) =>
      other.id === entry.id ? { ...other, isAttempted: true } : other,
    );
    // Not awaited, so that the user cannot change between the canSend check and the send.
    runDetached('Queue write', setEntries(markedEntries));
    try {
      await awaitWithTimeout(options.sendEntry(entry), SEND_TIMEOUT_MS);
      return { isSent: true };
    } catch (error) {
      return { isSent: false, error };
    }
  }

  const flush = createSerialRunner(async () => {
    for (let entry = getSendableEntry(); entry !== undefined; entry = getSendableEntry()) {
      const { id, action } = entry;
      const result = await attemptSend(entry);
      if (isClosed) {
        return;
      }
      if (!result.isSent && !isPermanentError(result.error)) {
        logError(`Action "${action.type}" stays queued`, result.error);
        retryTimer.scheduleRetry();
        return;
      }
      retryTimer.reset();
      await (result.isSent ? options.onSent(entry) : options.onRejected(entry, result.error));
      await setEntries(getEntries().filter((other) => other.id !== id));
    }
  });

  return {
    async enqueue(action) {
      // Parsed now, because one invalid entry would make the stored queue unreadable.
      const entry = queueEntrySchema.parse({
        id: createId(),
        action,
        createdAt: new Date(),
        isAttempted: false,
      });
      const target = getActionTarget(action);
      const retainedEntries = getEntries().filter(
        (other) => other.isAttempted || getActionTarget(other.action) !== target,
      );
      await setEntries([...retainedEntries, entry]);
      runDetached('Queue flush', flush());
    },
    flush,
    close() {
      isClosed = true;
      retryTimer.reset();
    },
  };
}
