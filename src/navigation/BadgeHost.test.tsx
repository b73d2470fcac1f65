import { screen } from '@testing-library/react-native';

import { pressButton } from '../../test/helpers/accessActions';
import {
  buildDailySessions,
  signInDirectly,
  switchToNewPhone,
} from '../../test/helpers/historySteps';
import { renderApp, type RenderedApp } from '../../test/helpers/renderApp';
import { renderRunningSession } from '../../test/helpers/sessionSteps';
import { SECOND_MS } from '../engine/time';

const queryDialog = () => screen.queryByText('Added to your passport');

async function saveSessions(app: RenderedApp, dayCount: number) {
  await app.getAppState().records.saveRecords({ sessionLog: buildDailySessions(dayCount) });
  await app.waitForIdle();
  await app.advanceTime(2 * SECOND_MS);
}

test('announces several new badges together, with a haptic', async () => {
  const app = await renderApp({ entitlement: 'active' });
  await saveSessions(app, 3);

  expect(screen.getByRole('heading', { name: '2 new stamps' })).toBeOnTheScreen();
  expect(screen.getByText('First Session, 60 Total Minutes')).toBeOnTheScreen();
  expect(app.services.cuePlayer.haptics).toContain('success');
});

test('opens the Passport and does not announce the badge again', async () => {
  const app = await renderApp({ entitlement: 'active' });
  await saveSessions(app, 1);

  await pressButton('See my passport');
  await app.waitForIdle();
  expect(app.getPathname()).toBe('/passport');

  await app.restartApp();
  await app.advanceTime(SECOND_MS);
  expect(queryDialog()).not.toBeOnTheScreen();
});

test('waits until a tab is in front, even across a restart', async () => {
  const app = await renderApp({ entitlement: 'active', route: '/city-search' });
  await saveSessions(app, 1);
  expect(queryDialog()).not.toBeOnTheScreen();

  await app.restartApp('/');
  await app.advanceTime(SECOND_MS);
  expect(queryDialog()).toBeOnTheScreen();
});

test('waits while a sheet is open over a tab', async () => {
  const app = await renderApp({ entitlement: 'active', route: '/passport' });
  await pressButton(/^SPF Hero/);
  await saveSessions(app, 1);
  expect(queryDialog()).not.toBeOnTheScreen();
});

test('waits while a session is running', async () => {
  const app = await renderRunningSession();
  await app.openRoute('/tracker');
  await saveSessions(app, 1);
  expect(queryDialog()).not.toBeOnTheScreen();
});

test('stores the badges of history that was there at launch without announcing them', async () => {
  const app = await renderApp({
    entitlement: 'active',
    records: { sessionLog: buildDailySessions(1) },
  });
  await app.advanceTime(SECOND_MS);

  expect(app.getAppState().records.getRecords('badgeUnlock')).toMatchObject([
    { code: 'first_session' },
  ]);
  expect(queryDialog()).not.toBeOnTheScreen();
});

test('does not announce history that arrives on a new phone', async () => {
  const app = await renderApp({
    entitlement: 'active',
    isOffline: true,
    records: { sessionLog: buildDailySessions(1) },
  });
  await switchToNewPhone(app, '/');
  await app.setOffline(false);

  await signInDirectly(app);
  await app.advanceTime(SECOND_MS);

  expect(app.getAppState().records.getRecords('badgeUnlock')).toHaveLength(1);
  expect(queryDialog()).not.toBeOnTheScreen();
});
