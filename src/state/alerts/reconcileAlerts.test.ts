import { beforeEach, expect, it, vi } from 'vitest';

import { createFakeServices, type FakeServices } from '../../../test/helpers/createFakeServices';
import { HOUR_MS } from '../../engine/time';
import { type AppState, createAppState } from '../createAppState';
import { reconcileAlerts } from './reconcileAlerts';

let services: FakeServices;
let appState: AppState;

beforeEach(async () => {
  services = createFakeServices({ now: 0 });
  appState = await createAppState(services);
});

function buildRequest(id: string, triggerTime = HOUR_MS) {
  return {
    id,
    triggerTime,
    title: 'Title',
    body: 'Body',
    route: '/',
    category: 'reminder' as const,
  };
}

const listScheduledIds = () => services.notifier.getScheduledNotificationIds();

it('cancels only the obsolete ids of its prefix', async () => {
  await reconcileAlerts(appState, 'a:', [buildRequest('a:1'), buildRequest('a:2')]);
  await reconcileAlerts(appState, 'b:', [buildRequest('b:1')]);
  await reconcileAlerts(appState, 'a:', [buildRequest('a:2')]);
  expect(await listScheduledIds()).toEqual(['a:2', 'b:1']);
});

it('schedules an unchanged request once', async () => {
  await reconcileAlerts(appState, 'a:', [buildRequest('a:1')]);
  await reconcileAlerts(appState, 'a:', [buildRequest('a:1')]);
  expect(services.notifier.calls).toHaveLength(1);
});

it('replaces a request that changed under the same id', async () => {
  await reconcileAlerts(appState, 'a:', [buildRequest('a:1')]);
  await reconcileAlerts(appState, 'a:', [buildRequest('a:1', 2 * HOUR_MS)]);
  expect(services.notifier.getPendingNotifications()).toEqual([buildRequest('a:1', 2 * HOUR_MS)]);
});

it('does not schedule a request whose time has passed', async () => {
  await reconcileAlerts(appState, 'a:', [buildRequest('a:1', 0)]);
  expect(services.notifier.calls).toEqual([]);
});

it('applies concurrent calls in order', async () => {
  void reconcileAlerts(appState, 'a:', [buildRequest('a:1')]);
  await reconcileAlerts(appState, 'a:', []);
  expect(await listScheduledIds()).toEqual([]);
});

it('retries a failed request on the next call', async () => {
  vi.spyOn(console, 'warn').mockReturnValueOnce();
  vi.spyOn(services.notifier, 'scheduleNotification').mockRejectedValueOnce(new Error('refused'));
  await reconcileAlerts(appState, 'a:', [buildRequest('a:1')]);
  await reconcileAlerts(appState, 'a:', [buildRequest('a:1')]);
  expect(await listScheduledIds()).toEqual(['a:1']);
});
