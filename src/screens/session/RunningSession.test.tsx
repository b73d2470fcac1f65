import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/helpers/renderApp';
import {
  findPendingAlert,
  getSessionMinuteTime,
  pressButton,
  renderRunningSession,
  SESSION_OPTIONS,
} from '../../../test/helpers/sessionSteps';
import { getActivePlan } from '../../state/plan/getActivePlan';

test('holds the digits during a pause', async () => {
  const app = await renderRunningSession();
  await app.setTime(getSessionMinuteTime(0.5));
  await pressButton(app, 'Pause');
  await app.setTime(getSessionMinuteTime(10));
  await pressButton(app, 'Resume');
  expect(screen.getByRole('timer', { name: '1 minute 30 seconds left' })).toBeOnTheScreen();
});

test('asks for sunscreen after a swim', async () => {
  const app = await renderRunningSession();
  await pressButton(app, 'Swim');
  await pressButton(app, 'Back in the shade');
  expect(screen.getByRole('button', { name: 'I’ve reapplied' })).toBeOnTheScreen();
});

test('goes to cool-down after a swim that reached the daily limit', async () => {
  const app = await renderRunningSession();
  await app.setTime(getSessionMinuteTime(5));
  await pressButton(app, 'Swim');
  await app.setTime(getSessionMinuteTime(55));
  await pressButton(app, 'Back in the shade');
  expect(screen.getByRole('heading', { name: 'Cool-down' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'I’ve reapplied' })).toBeOnTheScreen();
});

test('names the time in the water in the summary', async () => {
  const app = await renderRunningSession();
  await app.setTime(getSessionMinuteTime(5));
  await pressButton(app, 'Swim');
  await app.setTime(getSessionMinuteTime(17));
  await pressButton(app, 'Stop');
  await pressButton(app, 'Stop session');
  expect(screen.getByText('It includes 12 min in the water.')).toBeOnTheScreen();
});

test('stops only after a confirmation, and logs the session as not completed', async () => {
  const app = await renderRunningSession();
  const { records } = app.getAppState();
  await app.setTime(getSessionMinuteTime(5));
  await pressButton(app, 'Stop');
  expect(records.getRecords('sessionLog')).toEqual([]);

  await pressButton(app, 'Stop session');
  expect(screen.getByText('Session stopped')).toBeOnTheScreen();
  expect(records.getRecords('sessionLog')).toMatchObject([{ frontSec: 180, completed: false }]);
});

test('marks the plan day when finished in cool-down', async () => {
  const app = await renderRunningSession({ history: { plans: [{}] } });
  await app.setTime(findPendingAlert(app, 'Time to stop').triggerTime);
  await pressButton(app, 'Finish');
  expect(screen.getByText('Plan day done')).toBeOnTheScreen();
  const plan = getActivePlan(app.getAppState().records, app.services.clock.getTime());
  expect(plan?.today?.status).toBe('done');
});

test('stays silent once the voice is turned off', async () => {
  const app = await renderRunningSession();
  await pressButton(app, 'Turn voice off');
  app.services.cuePlayer.spokenTexts.length = 0;
  await app.setTime(getSessionMinuteTime(2));
  expect(app.services.cuePlayer.spokenTexts).toEqual([]);
});

test('opens from the bar after the subscription has expired', async () => {
  const app = await renderApp({ ...SESSION_OPTIONS, entitlement: 'trial' });
  const expiryMs = Date.parse(
    app.getAppState().entitlement.store.getState().entitlement!.expiresAt,
  );
  await app.setTime(expiryMs - 30_000);
  await pressButton(app, 'Start session');
  await app.setTime(expiryMs + 30_000);
  await app.restartApp();
  expect(app.getAppState().entitlement.store.getState().isEntitled).toBe(false);
  await pressButton(app, 'Sunscreen. Open session');
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('opens on a tapped alert that launches the app', async () => {
  const app = await renderRunningSession();
  const flipAlert = findPendingAlert(app, 'Time to flip');
  await app.terminateApp();
  await app.setTime(flipAlert.triggerTime);
  await app.tapNotification(flipAlert);
  await app.restartApp();
  expect(await screen.findByRole('heading', { name: 'Face down' })).toBeOnTheScreen();
});

test('offers the summary of a session that ended while the app was closed, once', async () => {
  const app = await renderRunningSession();
  await app.terminateApp();
  await app.setTime(getSessionMinuteTime(90));
  await app.restartApp();
  await pressButton(app, 'Session complete. See your summary');
  await pressButton(app, 'Done');
  expect(app.getPathname()).toBe('/');
  expect(screen.queryByText('See your summary')).toBeNull();
});

test('leads from a reapply alert after the session to the bar, which can dismiss it', async () => {
  const app = await renderRunningSession();
  const reapplyAlert = findPendingAlert(app, 'Reapply sunscreen');
  await app.lockPhone();
  await app.setTime(reapplyAlert.triggerTime);
  await app.tapNotification(reapplyAlert);
  expect(app.getPathname()).toBe('/');
  await pressButton(app, 'No more reminders today');
  expect(findPendingAlert(app, 'Reapply sunscreen')).toBeUndefined();
});
