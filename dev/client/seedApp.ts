import type { Coordinates } from '../../src/schemas/common';
import type { Services } from '../../src/services/Services';
import { createAppState, type AppState } from '../../src/state/createAppState';
import { createDevApi } from './devApi';
import { DEFAULT_EMAIL, type SeedOptions } from './launchOptions';
import { createSampleHistory, type SampleHistoryOptions } from './sampleHistory';

export interface SeedContext {
  /** Its `fetch` reaches the server even while the app is offline. */
  services: Services;
  /** Where the sample history takes place. */
  coordinates: Coordinates;
  /** Returns the URI of a new temporary portrait. */
  createPhoto: () => Promise<string>;
}

async function saveHistory(
  appState: AppState,
  context: SeedContext,
  options: SampleHistoryOptions,
) {
  const { clock, photoStore } = context.services;
  const forecast = await appState.api.getForecast(context.coordinates);
  const history = createSampleHistory(forecast, clock.getTime(), options);
  await appState.records.saveRecords(history);

  const { user } = appState.account.store.getState();
  if (!user || options.hasPhotos === false) return;
  for (const { photoId } of [...history.skinProfile, ...history.checkIn]) {
    if (photoId) await photoStore.savePhoto(user.id, photoId, await context.createPhoto());
  }
}

/** Writes `options` to storage through the app's own state, which must not be running meanwhile. */
export async function seedApp(context: SeedContext, options: SeedOptions): Promise<void> {
  const { isOnboarded = true, themeMode, entitlement, email = DEFAULT_EMAIL } = options;
  const appState = await createAppState(context.services);
  await appState.preferences.updatePreferences({
    hasCompletedOnboarding: isOnboarded,
    ...(themeMode && { themeMode }),
  });

  if (entitlement) {
    const response = await createDevApi(context.services).signIn(email, entitlement);
    await appState.account.completeSignIn(response);
    await appState.entitlement.refreshEntitlement();
  }
  if (options.history) await saveHistory(appState, context, options.history);
  if (options.records) await appState.records.saveRecords(options.records);
  await appState.sync.syncRecords();
}
