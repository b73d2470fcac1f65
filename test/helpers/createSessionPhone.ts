import { createManualClock } from '../../dev/client/fakes/manualClock';
import { createSuspendableClock } from '../../dev/client/fakes/suspendableClock';
import { toInstant } from '../../src/engine/time';
import { createAppState } from '../../src/state/createAppState';
import {
  createSessionRunner,
  type SessionRequest,
} from '../../src/state/session/createSessionRunner';
import { buildStartInput, getMinuteTime, SESSION_START_MS } from './buildActiveSession';
import { createFakeServices } from './createFakeServices';

export type SessionPhone = Awaited<ReturnType<typeof createSessionPhone>>;

const USER = { id: 'user', email: 'ana@example.com', createdAt: toInstant(SESSION_START_MS) };

/** The kind in an id of the form `session:<session id>:<kind>:<time>`. */
export function getAlertKind({ id }: { id: string }): string {
  return id.split(':')[2]!;
}

/** A signed-in user's phone that runs the session runner without React. Its server always agrees. */
export async function createSessionPhone() {
  const services = createFakeServices({
    clock: createManualClock(SESSION_START_MS),
    fetch: async () => new Response(null, { status: 204 }),
  });
  const { clock, appLifecycle } = services;

  async function launchApp() {
    const appClock = createSuspendableClock(clock, appLifecycle);
    const appState = await createAppState({ ...services, clock: appClock });
    const runner = createSessionRunner(appState);
    return { appState, runner, stopRunner: runner.start() };
  }

  const phone = {
    services,
    ...(await launchApp()),
    waitForIdle: () => clock.advanceTime(0),
    getView: () => phone.runner.store.getState().view!,
    getLogs: () => phone.appState.records.getRecords('sessionLog'),
    getPendingKinds: () => services.notifier.getPendingNotifications().map(getAlertKind),
    advanceToMinute: (minute: number) => clock.advanceTime(getMinuteTime(minute) - clock.getTime()),

    /** By default 20 + 20 minutes for type III at UV 6, with sunscreen. */
    async startSession(overrides: Partial<SessionRequest> = {}) {
      const { fitzpatrick, forecast, planDay } = buildStartInput(overrides);
      const hasStarted = phone.runner.startSession({ fitzpatrick, forecast, planDay });
      if (hasStarted) phone.runner.recordAction('confirmSunscreen');
      await phone.waitForIdle();
      return hasStarted;
    },
    async setLocked(isLocked: boolean) {
      appLifecycle.setForeground(!isLocked);
      await phone.waitForIdle();
    },
    /** The runner gets no notice, as in a crash. */
    async terminateApp() {
      phone.stopRunner();
      await phone.setLocked(true);
    },
    async relaunchApp() {
      appLifecycle.setForeground(true);
      Object.assign(phone, await launchApp());
      await phone.waitForIdle();
    },
    signIn: () => phone.appState.account.completeSignIn({ user: USER, token: 'token' }),
  };
  await phone.signIn();
  return phone;
}
