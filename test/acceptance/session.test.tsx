import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../src/engine/time';
import { renderApp } from '../helpers/renderApp';
import {
  findPendingAlert,
  getSessionMinuteTime,
  pressButton,
  renderRunningSession,
  SESSION_OPTIONS,
} from '../helpers/sessionSteps';

test('check 8: a voice cue and a haptic signal the flip, and the screen has not dimmed', async () => {
  const app = await renderRunningSession();
  const { cuePlayer, system } = app.services;
  await app.setTime(findPendingAlert(app, 'Time to flip').triggerTime - 2 * SECOND_MS);
  expect(screen.getByRole('heading', { name: 'Face up' })).toBeOnTheScreen();
  const [spokenCount, hapticCount] = [cuePlayer.spokenTexts.length, cuePlayer.haptics.length];

  await app.advanceTime(4 * SECOND_MS);

  expect(screen.getByRole('heading', { name: 'Face down' })).toBeOnTheScreen();
  expect(cuePlayer.spokenTexts.slice(spokenCount)).toEqual([
    'Time to flip. Turn over and lie face down.',
  ]);
  expect(cuePlayer.haptics.slice(hapticCount)).toEqual(['stageChange']);
  expect(system.isKeepAwakeEnabled).toBe(true);
});

test('check 9: a reapply alert fires when a session runs past 120 minutes', async () => {
  const app = await renderRunningSession();
  await app.setTime(getSessionMinuteTime(5));
  await pressButton(app, 'Pause');
  await app.lockPhone();

  await app.setTime(getSessionMinuteTime(121));
  await app.unlockPhone();

  expect(app.services.notifier.deliveredNotifications.at(-1)).toMatchObject({
    title: 'Reapply sunscreen',
    triggerTime: getSessionMinuteTime(120),
    isPresented: true,
  });
  expect(screen.getByRole('button', { name: 'I’ve reapplied' })).toBeOnTheScreen();
});

test('check 11: an expired subscriber can read an old plan, and starting a session opens the Paywall', async () => {
  const app = await renderApp({
    ...SESSION_OPTIONS,
    route: '/plans/sample-plan-1',
    entitlement: 'expired',
    history: { plans: [{ elapsedDays: 2 }] },
  });
  expect(await screen.findByLabelText(/^Day 1\b/)).toBeOnTheScreen();

  await pressButton(app, /^(Today|Day 3)\b.*session/);

  expect(app.getPathname()).toBe('/paywall');
});
