import { createStore } from 'zustand/vanilla';

import type { SignInResponse } from '../../schemas/auth';
import { ApiRequestError } from '../../services/api/ApiRequestError';
import type { ApiClient } from '../../services/api/createApiClient';
import type { Notifier } from '../../services/notifier/Notifier';
import type { Services } from '../../services/Services';
import { createTaskQueue, ignoreError } from '../createTaskQueue';
import type { UserData } from '../records/createUserData';
import type { UserDataStore } from '../records/createUserDataStore';
import { moveGuestData } from '../records/moveGuestData';
import type { WriteQueue } from '../storage/createWriteQueue';
import { removeToken, saveToken, USER_KEY, type Credentials } from './credentials';

interface AccountDependencies {
  services: Services;
  api: ApiClient;
  userDataStore: UserDataStore;
  writeQueue: WriteQueue;
}

export type Account = ReturnType<typeof createAccount>;

async function cancelAllNotifications(notifier: Notifier): Promise<void> {
  const ids = await notifier.getScheduledNotificationIds();
  await Promise.all(ids.map((id) => notifier.cancelScheduledNotification(id)));
}

/** The response to an earlier deletion was lost, or another phone deleted the account first. */
function ignoreAccountDeletedError(error: unknown): void {
  if (!(error instanceof ApiRequestError && error.code === 'account_deleted')) throw error;
}

/** A failed storage write does not reject these methods: the write queue reports and retries it. */
export function createAccount(dependencies: AccountDependencies, initialCredentials: Credentials) {
  const { services, api, userDataStore, writeQueue } = dependencies;
  const store = createStore(() => initialCredentials);
  const enqueueTask = createTaskQueue();

  /** Switches data and token in one tick, so no request pairs one user's data with another's token. */
  function switchUser(credentials: Credentials, userData: UserData): Promise<void> {
    userDataStore.setCurrentData(userData);
    store.setState(credentials);
    writeQueue.queueValue(USER_KEY, credentials.user && JSON.stringify(credentials.user));
    return writeQueue.flushWrites().catch(ignoreError);
  }

  async function switchToGuest() {
    await switchUser({ user: null, token: null }, await userDataStore.openUserData(null));
    await removeToken(services);
    await cancelAllNotifications(services.notifier).catch(ignoreError);
  }

  async function eraseLocalAccount(userId: string) {
    // Without a token, a sync in flight discards its response and cannot store records again.
    store.setState({ token: null });
    await userDataStore.eraseUserData(userId).catch(ignoreError);
    await switchToGuest();
  }

  return {
    store,

    completeSignIn: ({ user, token }: SignInResponse) =>
      enqueueTask(async () => {
        const previousUser = store.getState().user;
        const userData = await userDataStore.openUserData(user.id);
        await saveToken(services, user.id, token);

        if (previousUser !== null && previousUser.id !== user.id) {
          await cancelAllNotifications(services.notifier).catch(ignoreError);
        }
        const guestData = previousUser === null ? userDataStore.getCurrentData() : null;
        const guestDataMove = guestData && moveGuestData(guestData, userData).catch(ignoreError);
        await Promise.all([guestDataMove, switchUser({ user, token }, userData)]);
      }),

    /** Works offline. The user's records and photos stay on the phone for their next sign-in. */
    signOut: () =>
      enqueueTask(async () => {
        if (store.getState().token !== null) void api.signOut().catch(ignoreError);
        await switchToGuest();
      }),

    /** Rejects with an `ApiRequestError`, and erases nothing, unless the server confirms. */
    deleteAccount: () =>
      enqueueTask(async () => {
        const { user } = store.getState();
        if (!user) return;
        await api.deleteAccount().catch(ignoreAccountDeletedError);
        await eraseLocalAccount(user.id);
      }),

    /** Erases this phone's copy of the account of `token`, which the server reports as deleted. */
    eraseDeletedAccount(token: string) {
      enqueueTask(async () => {
        const { user, token: currentToken } = store.getState();
        if (user && currentToken === token) await eraseLocalAccount(user.id);
      }).catch(ignoreError);
    },

    /** Keeps the user and their records, and asks for sign-in. */
    expireToken(token: string) {
      if (store.getState().token !== token) return;
      store.setState({ token: null });
      void enqueueTask(async () => {
        if (store.getState().token === null) await removeToken(services);
      });
    },
  };
}
