import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/helpers/accessActions';
import {
  listStoredPhotoIds,
  PLAN_HISTORY_OPTIONS,
  signInDirectly,
} from '../../../test/helpers/historySteps';
import { renderApp } from '../../../test/helpers/renderApp';
import { renderRunningSession } from '../../../test/helpers/sessionSteps';
import { MINUTE_MS } from '../../engine/time';

const OPTIONS = { ...PLAN_HISTORY_OPTIONS, route: '/settings' };

async function confirmSignOut() {
  await pressButton('Yes, sign out');
  await screen.findByText('Signed out');
}

test('shows the address and when the history was synced', async () => {
  await renderApp(OPTIONS);
  expect(await screen.findByText('alex@example.com')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'History is up to date, Last synced: Today, 09:00' }),
  ).toBeOnTheScreen();
});

test('an expired sign-in asks to sign in again', async () => {
  await renderApp({ ...OPTIONS, apiFaults: { '/sync': { status: 401, code: 'unauthorized' } } });
  expect(await screen.findByRole('button', { name: /^Sign in again/ })).toBeOnTheScreen();
  expect(screen.queryByText('Signed in')).not.toBeOnTheScreen();
});

test('sign-out warns about unsynced changes', async () => {
  const app = await renderApp({ route: '/settings', entitlement: 'none' });
  await app.setOffline(true);
  fireEvent.press(await screen.findByRole('switch', { name: 'Voice guidance' }));

  await pressButton('Sign out');
  expect(await screen.findByText('1 change not synced yet')).toBeOnTheScreen();
});

test('sign-out warns about a running session and logs it as stopped', async () => {
  const app = await renderRunningSession();
  await app.setTime(app.services.clock.getTime() + 5 * MINUTE_MS);
  await app.openRoute('/settings');

  await pressButton('Sign out');
  expect(await screen.findByText('A session is running')).toBeOnTheScreen();
  await confirmSignOut();

  await signInDirectly(app);
  expect(app.getAppState().records.getRecords('sessionLog')).toMatchObject([{ completed: false }]);
});

test('a second user on the same phone sees nothing of the first', async () => {
  const app = await renderApp({ ...OPTIONS, route: '/tracker' });
  await app.openRoute('/settings');
  await pressButton('Sign out');
  await confirmSignOut();

  await signInDirectly(app, 'sam@example.com');

  expect(screen.getByRole('button', { name: 'Skin type, Not set' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete a photo, 0' })).toBeOnTheScreen();
  await app.openRoute('/tracker');
  expect(await screen.findByText('Your week starts here')).toBeOnTheScreen();
  await app.openRoute('/passport');
  expect(await screen.findByText('0 of 12')).toBeOnTheScreen();
});

test('deleting the account needs connection and erases nothing offline', async () => {
  const app = await renderApp({ ...OPTIONS, isOffline: true });
  await pressButton('Delete account');
  await pressButton('Delete everything');

  expect(await screen.findByText(/^This needs connection/)).toBeOnTheScreen();
  expect(listStoredPhotoIds(app)).toHaveLength(2);
});

test('deleting the account leaves nothing of the user on the phone or the server', async () => {
  const app = await renderApp(OPTIONS);
  const { storage, secureStorage, notifier } = app.services;
  const userId = app.getAppState().account.store.getState().user!.id;

  await pressButton('Delete account');
  expect(await screen.findByText(/must be cancelled separately/)).toBeOnTheScreen();
  await pressButton('Delete everything');
  await screen.findByText('Account deleted');
  await app.waitForIdle();

  expect([...storage.entries].filter((entry) => entry.join().includes(userId))).toEqual([]);
  expect(secureStorage.entries.size).toBe(0);
  expect(listStoredPhotoIds(app)).toEqual([]);
  expect(notifier.getPendingNotifications()).toEqual([]);
  await signInDirectly(app);
  expect(app.getAppState().records.getRecords('sessionLog')).toEqual([]);
});
