import { DEFAULT_EMAIL } from '../../dev/client/launchOptions';
import { createDevApi } from '../../dev/client/devApi';
import { addDaysToDate } from '../../src/engine/time';
import { buildSessionLog } from './buildHistoryRecords';
import type { RenderAppOptions, RenderedApp } from './renderApp';

/** Day 3 of a plan: sessions on 13 and 14 June, and a check-in with a photo on 14 June. */
export const PLAN_HISTORY_OPTIONS: RenderAppOptions = {
  entitlement: 'active',
  history: { plans: [{ elapsedDays: 2 }] },
};

export const CHECK_IN_PHOTO_ID = 'sample-plan-1-photo-1';

/** One completed 20-minute session on each of `dayCount` days up to `lastDate`. */
export function buildDailySessions(dayCount: number, lastDate = '2027-06-14') {
  return Array.from({ length: dayCount }, (_, index) =>
    buildSessionLog(addDaysToDate(lastDate, index + 1 - dayCount)),
  );
}

export function listStoredPhotoIds({ services }: RenderedApp): string[] {
  return [...services.photoStore.photos.keys()].map((key) => key.split('/')[1]!);
}

export async function signInDirectly(app: RenderedApp, email = DEFAULT_EMAIL) {
  const response = await createDevApi(app.services).signIn(email, 'none');
  await app.getAppState().account.completeSignIn(response);
  await app.waitForIdle();
}

/** Restarts the app signed out, with none of the user's records or photos on the phone. */
export async function switchToNewPhone(app: RenderedApp, route: string) {
  const { storage, secureStorage, photoStore } = app.services;
  await app.terminateApp();
  const preferences = storage.entries.get('device/preferences')!;
  for (const store of [storage.entries, secureStorage.entries, photoStore.photos]) store.clear();
  storage.entries.set('device/preferences', preferences);
  await app.restartApp(route);
}
