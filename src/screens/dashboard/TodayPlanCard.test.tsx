import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/helpers/accessActions';
import { renderApp } from '../../../test/helpers/renderApp';
import { buildSessionLog } from '../../../test/sync/buildRecords';

test('a free user’s card opens the Paywall', async () => {
  const app = await renderApp();

  await pressButton(/^Plan your tan/);
  await app.waitForIdle();

  expect(app.getPathname()).toBe('/paywall');
});

test('a plan day shows its minutes and opens the session', async () => {
  const app = await renderApp({ entitlement: 'active', history: { plans: [{ elapsedDays: 2 }] } });
  expect(screen.getAllByText('18 min')).toHaveLength(2);

  await pressButton('Today’s session');
  await app.waitForIdle();

  expect(app.getPathname()).toBe('/session');
});

test('a done day offers no second session', async () => {
  await renderApp({
    entitlement: 'active',
    history: { plans: [{}] },
    records: { sessionLog: [buildSessionLog({ planDayId: 'sample-plan-1:2027-06-15' })] },
  });

  expect(screen.getByText('That’s your sun for today')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Today’s session' })).not.toBeOnTheScreen();
});

test('a plan that starts later names its first session', async () => {
  await renderApp({ entitlement: 'active', history: { plans: [{ elapsedDays: -3 }] } });

  expect(screen.getByText('Starts in 3 days')).toBeOnTheScreen();
  expect(screen.getByText(/^Next session: Fri 18 Jun, \d\d:\d\d–/)).toBeOnTheScreen();
});
