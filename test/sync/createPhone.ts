import { randomUUID } from 'node:crypto';

import type { SignInResponse } from '../../src/schemas/auth';
import { RECORD_TYPES } from '../../src/schemas/records';
import { createAppState, type AppState } from '../../src/state/createAppState';
import { createFakeServices, type FakeServicesOptions } from '../helpers/createFakeServices';
import { DEFAULT_TEST_TIME } from '../helpers/createTestServer';

interface PhoneOptions extends FakeServicesOptions {
  signIn?: SignInResponse;
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** The app's state on fake services. Without `apiBaseUrl` no server is reachable. */
export async function createPhone({ signIn, ...options }: PhoneOptions = {}) {
  const services = createFakeServices({
    now: DEFAULT_TEST_TIME,
    ...(options.apiBaseUrl && { fetch: (url, init) => fetch(url, init) }),
    ...options,
  });
  const appState = await createAppState(services);
  if (signIn) await appState.account.completeSignIn(signIn);
  return { ...appState, services };
}

/** Launches the app again on the same storage. */
export async function restartPhone({ services }: Phone): Promise<Phone> {
  return { ...(await createAppState(services)), services };
}

/** A sign-in that no server knows. */
export function buildSignIn(email = `${randomUUID()}@example.com`): SignInResponse {
  return { token: randomUUID(), user: { id: randomUUID(), email, createdAt: DEFAULT_TEST_TIME } };
}

export function getHistory({ records }: AppState) {
  return Object.fromEntries(RECORD_TYPES.map((type) => [type, records.getRecords(type)]));
}

export async function syncInOrder(...phones: AppState[]): Promise<void> {
  for (const phone of phones) await phone.sync.syncRecords();
}

export function addPhoto({ services, account }: Phone, photoId: string | null): void {
  services.photoStore.photos.set(`${account.store.getState().user?.id}/${photoId}`, new Blob());
}
