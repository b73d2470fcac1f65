import { screen, waitFor } from '@testing-library/react-native';

import { openSkinCamera, pressButton, signInByEmail } from '../helpers/accessActions';
import { renderApp } from '../helpers/renderApp';

test('check 4: New Plan shows a free user the Paywall, and opens once the trial starts', async () => {
  const app = await renderApp({ route: '/plan' });

  await pressButton('New plan');
  await waitFor(() => expect(app.getPathname()).toBe('/paywall'));
  await pressButton(/^Start \d+-day free trial$/);
  await pressButton('I’m 18 or older');
  await signInByEmail(app, 'ana@example.com');

  await waitFor(() => expect(app.getPathname()).toBe('/new-plan'));
  expect(app.getAppState().entitlement.store.getState().entitlement?.isTrial).toBe(true);
});

test('check 5: a selfie without a face shows "No face found" and uploads nothing', async () => {
  const app = await renderApp({ route: '/skin-analysis', entitlement: 'active', photo: 'no-face' });

  await openSkinCamera();
  await pressButton('Take photo');

  expect(await screen.findByText('No face found')).toBeOnTheScreen();
  await app.waitForIdle();
  expect(app.requests.map(({ path }) => path)).not.toContain('/skin/analyze');
  expect(app.services.photoStore.temporaryPhotos.size).toBe(0);
});
