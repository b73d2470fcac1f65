import { createStore } from 'zustand/vanilla';

import type { Services } from '../../services/Services';
import type { WriteQueue } from '../storage/createWriteQueue';
import { createUserData, type UserData } from './createUserData';
import { loadUserData } from './loadUserData';

export type UserDataStore = Awaited<ReturnType<typeof createUserDataStore>>;

/** Holds the data of the current user and notifies subscribers of every change to it. */
export async function createUserDataStore(
  { storage, photoStore }: Services,
  writeQueue: WriteQueue,
  initialUserId: string | null,
) {
  const changes = createStore(() => ({}));
  const notifySubscribers = () => changes.setState({});
  // Loaded data stays in memory, because it is newer than the disk while a write is being retried.
  const loadedData = new Map<string | null, UserData>();

  async function openUserData(userId: string | null): Promise<UserData> {
    let userData = loadedData.get(userId);
    if (!userData) {
      userData = createUserData(userId, writeQueue, notifySubscribers);
      await loadUserData(userData, storage);
      loadedData.set(userId, userData);
    }
    return userData;
  }

  let currentData = await openUserData(initialUserId);

  return {
    openUserData,
    subscribe: (listener: () => void) => changes.subscribe(() => listener()),
    getCurrentData: () => currentData,
    setCurrentData(userData: UserData) {
      currentData = userData;
      notifySubscribers();
    },
    /** Erases the user's records, local values and photos from this phone. */
    async eraseUserData(userId: string) {
      const userData = await openUserData(userId);
      userData.clearData();
      try {
        for (const photoId of await photoStore.listPhotoIds(userId)) {
          writeQueue.queuePhotoDeletion(userId, photoId);
        }
      } finally {
        await userData.commitChanges();
      }
    },
  };
}
