import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, type RenderAppOptions } from '../../../test/helpers/renderApp';
import { pressButton } from '../../../test/helpers/sessionSteps';

const OPTIONS: RenderAppOptions = { route: '/log-exposure', now: '2027-06-15T11:02:00.000Z' };

test('lets a signed-out visitor log time that ends now', async () => {
  const app = await renderApp(OPTIONS);
  await pressButton(app, '5 minutes more');
  await pressButton(app, 'Log 35 min');
  expect(app.getAppState().records.getRecords('exposureLog')).toMatchObject([
    { date: '2027-06-15', startedAt: '2027-06-15T10:25:00.000Z', durationMinutes: 35 },
  ]);
});

test('says when the time reaches the daily limit', async () => {
  await renderApp({ ...OPTIONS, entitlement: 'none', history: {} });
  fireEvent(await screen.findByLabelText('Time in the sun'), 'valueChange', 120);
  expect(await screen.findByText(/^That reaches your limit/)).toBeOnTheScreen();
});

test('shows a failed save and logs the time once on a retry', async () => {
  const app = await renderApp(OPTIONS);
  app.services.storage.isFull = true;
  await pressButton(app, 'Log 30 min');
  expect(await screen.findByText(/^That didn’t work/)).toBeOnTheScreen();

  app.services.storage.isFull = false;
  await pressButton(app, 'Log 30 min');
  expect(app.getAppState().records.getRecords('exposureLog')).toHaveLength(1);
});

test('says that there is no UV data offline without a stored forecast', async () => {
  await renderApp({ ...OPTIONS, isOffline: true });
  expect(await screen.findByText('No UV data yet')).toBeOnTheScreen();
});
