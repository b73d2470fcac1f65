import type { NotificationRequest } from '../../services/notifier/Notifier';
import type { Services } from '../../services/Services';
import type { AppState } from '../createAppState';
import { createTaskQueue } from '../createTaskQueue';

type Reconciler = ReturnType<typeof createReconciler>;

const reconcilers = new WeakMap<AppState, Reconciler>();

function reportFailure(error: unknown): void {
  console.warn('notification scheduling failed', error);
}

function createReconciler({ notifier, clock }: Services) {
  const enqueueTask = createTaskQueue();
  /** The JSON of each request scheduled since launch. A force-stop drops Android's alarms. */
  const scheduledTexts = new Map<string, string>();
  let wereAlarmsExact = true;

  async function cancelRequest(id: string) {
    scheduledTexts.delete(id);
    await notifier.cancelScheduledNotification(id);
  }

  async function scheduleRequest(request: NotificationRequest) {
    await notifier.scheduleNotification(request);
    scheduledTexts.set(request.id, JSON.stringify(request));
  }

  async function applyRequests(idPrefix: string, requests: readonly NotificationRequest[]) {
    const [scheduledIds, areAlarmsExact] = await Promise.all([
      notifier.getScheduledNotificationIds(),
      notifier.canScheduleExactAlarms(),
    ]);
    // An alarm that was set without Android's permission stays inexact until it is set again.
    if (areAlarmsExact && !wereAlarmsExact) scheduledTexts.clear();
    wereAlarmsExact = areAlarmsExact;
    const expectedIds = new Set(requests.map(({ id }) => id));
    const obsoleteIds = scheduledIds.filter(
      (id) => id.startsWith(idPrefix) && !expectedIds.has(id),
    );
    const isScheduled = (request: NotificationRequest) =>
      scheduledIds.includes(request.id) &&
      scheduledTexts.get(request.id) === JSON.stringify(request);
    const missingRequests = requests.filter(
      (request) => request.triggerTime > clock.getTime() && !isScheduled(request),
    );
    await Promise.all([...obsoleteIds.map(cancelRequest), ...missingRequests.map(scheduleRequest)]);
  }

  return (idPrefix: string, requests: readonly NotificationRequest[]) =>
    enqueueTask(() => applyRequests(idPrefix, requests)).catch(reportFailure);
}

/**
 * Makes `requests`, whose ids start with `idPrefix`, the only scheduled notifications with that
 * prefix. A request whose time has passed is never scheduled. Calls apply in order and never
 * reject; the next call retries whatever failed.
 */
export function reconcileAlerts(
  appState: AppState,
  idPrefix: string,
  requests: readonly NotificationRequest[],
): Promise<void> {
  const reconciler = reconcilers.get(appState) ?? createReconciler(appState.services);
  reconcilers.set(appState, reconciler);
  return reconciler(idPrefix, requests);
}
