import { fireEvent, screen } from '@testing-library/react-native';

import { SECOND_PLAN_DAY } from '../../../test/helpers/checkInSteps';
import { renderApp } from '../../../test/helpers/renderApp';

test('a burn rests the plan offline and without a subscription', async () => {
  const app = await renderApp({
    ...SECOND_PLAN_DAY,
    entitlement: 'expired',
    route: '/report-burn',
  });
  await app.setOffline(true);

  fireEvent.press(await screen.findByRole('button', { name: 'Report the burn' }));

  expect(await screen.findByLabelText(/^Today: .* now Rest\./)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Tomorrow: .* now Rest\./)).toBeOnTheScreen();
});

test('a signed-out visitor who reports a burn is told to rest on the Dashboard', async () => {
  await renderApp({ route: '/report-burn' });

  fireEvent.press(await screen.findByRole('button', { name: 'Report the burn' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Done' }));

  expect(await screen.findByText('Your skin needs rest')).toBeOnTheScreen();
});
