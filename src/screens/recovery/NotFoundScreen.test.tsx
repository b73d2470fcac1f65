import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/helpers/accessActions';
import { renderApp } from '../../../test/helpers/renderApp';

test('an unknown link says so and leads to the Dashboard', async () => {
  await renderApp({ route: '/unknown/link' });
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();

  await pressButton('See today’s UV');

  expect(await screen.findByText('Yes, with sunscreen')).toBeOnTheScreen();
});

test.each(['/unknown/link', '/new-plan'])(
  '%s on a fresh install opens Onboarding',
  async (route) => {
    await renderApp({ route, isOnboarded: false });

    expect(await screen.findByText('Welcome to Sunpace')).toBeOnTheScreen();
  },
);
