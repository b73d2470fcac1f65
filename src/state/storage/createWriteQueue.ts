import { createStore } from 'zustand/vanilla';

import type { Services } from '../../services/Services';
import { createRetryTimer } from '../createRetryTimer';
import { createTaskQueue, ignoreError } from '../createTaskQueue';

export type WriteQueue = ReturnType<typeof createWriteQueue>;

/** Every change to storage or photos goes through this queue, which retries it until it succeeds. */
export function createWriteQueue({ storage, photoStore, clock }: Services) {
  const store = createStore(() => ({ hasFailedWrite: false }));
  const pendingValues = new Map<string, string | null>();
  const pendingPhotos = new Set<{ userId: string; photoId: string }>();
  const enqueueTask = createTaskQueue();
  const retryTimer = createRetryTimer(clock, () => void flushWrites().catch(ignoreError));

  async function deletePhotos() {
    for (const photo of [...pendingPhotos]) {
      await photoStore.deletePhoto(photo.userId, photo.photoId);
      pendingPhotos.delete(photo);
    }
  }

  function markWritten(entries: [string, string | null][]) {
    for (const [key, value] of entries) {
      if (pendingValues.get(key) === value) pendingValues.delete(key);
    }
  }

  async function removeValues() {
    const entries = [...pendingValues].filter(([, value]) => value === null);
    if (entries.length > 0) await storage.multiRemove(entries.map(([key]) => key));
    markWritten(entries);
  }

  async function setValues() {
    const entries = [...pendingValues].filter((entry): entry is [string, string] => !!entry[1]);
    if (entries.length > 0) await storage.multiSet(entries);
    markWritten(entries);
  }

  /** Resolves when everything queued so far is on disk. Rejects if any of it failed. */
  function flushWrites(): Promise<void> {
    return enqueueTask(async () => {
      const errors: unknown[] = [];
      // Photos go first, so that an interruption never leaves a photo without its record.
      for (const runStep of [deletePhotos, removeValues, setValues]) {
        await runStep().catch((error: unknown) => errors.push(error));
      }
      store.setState({ hasFailedWrite: errors.length > 0 });
      if (errors.length === 0) return retryTimer.cancelRetry();
      retryTimer.scheduleRetry();
      throw errors[0];
    });
  }

  return {
    store,
    flushWrites,
    /** A null or empty `value` removes the key. */
    queueValue: (key: string, value: string | null) => void pendingValues.set(key, value || null),
    queuePhotoDeletion: (userId: string, photoId: string) =>
      void pendingPhotos.add({ userId, photoId }),
  };
}
