import { renderApp, type RenderedApp } from '../../test/helpers/renderApp';
import { deletePlan } from '../state/history/deletePlan';
import { getActivePlan } from '../state/plan/getActivePlan';
import { saveRestDay } from '../state/plan/restDays';

/** 06:00 in London on the last day of a plan. */
const LAST_DAY = {
  now: '2027-06-15T05:00:00Z',
  entitlement: 'active',
  history: { plans: [{ days: 3 as const, elapsedDays: 2 }] },
} satisfies Parameters<typeof renderApp>[0];

function listPendingReminders({ services }: RenderedApp) {
  return services.notifier.getPendingNotifications().map(({ title, route }) => [title, route]);
}

test('a plan day has a check-in, a sunscreen and a window reminder', async () => {
  const app = await renderApp(LAST_DAY);

  expect(listPendingReminders(app)).toEqual([
    ['Morning check-in', '/check-in'],
    ['Put sunscreen on', '/session'],
    ['Your window is open', '/session'],
  ]);
});

test('resting cancels the day’s session reminders', async () => {
  const app = await renderApp(LAST_DAY);
  const appState = app.getAppState();

  await saveRestDay(appState, getActivePlan(appState.records, Date.parse(LAST_DAY.now))!.today!);
  await app.waitForIdle();

  expect(listPendingReminders(app)).toEqual([['Morning check-in', '/check-in']]);
});

test('deleting the plan cancels its reminders', async () => {
  const app = await renderApp(LAST_DAY);

  await deletePlan(app.getAppState(), 'sample-plan-1');
  await app.waitForIdle();

  expect(listPendingReminders(app)).toEqual([]);
});

test('an expired subscriber gets no reminders', async () => {
  const app = await renderApp({ ...LAST_DAY, entitlement: 'expired' });

  expect(listPendingReminders(app)).toEqual([]);
});
