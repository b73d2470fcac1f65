import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/helpers/accessActions';
import { renderApp } from '../../../test/helpers/renderApp';

async function pickType(type: number) {
  fireEvent.press(await screen.findByRole('radio', { name: new RegExp(`^Type ${type},`) }));
}

test('a visitor saves a type and a tan level without a photo', async () => {
  const app = await renderApp();
  await pressButton('Pick my skin type');

  await pickType(2);
  fireEvent(screen.getByLabelText('Current tan level'), 'valueChange', 3);
  await screen.findByText('3 of 10');
  await pressButton('Save');

  expect(await screen.findByLabelText(/^Time to burn/)).toBeOnTheScreen();
  expect(app.getAppState().records.getRecords('skinProfile')).toMatchObject([
    { fitzpatrick: 2, tanLevel: 3, aiFitzpatrick: null, photoId: null },
  ]);
});

test('Save is disabled until a type is picked', async () => {
  await renderApp({ route: '/skin-type' });

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a type darker than the saved one says that it lengthens sessions', async () => {
  await renderApp({ route: '/skin-type', entitlement: 'active', history: { skinType: 2 } });

  await pickType(3);

  expect(await screen.findByText('A darker type lengthens your sessions.')).toBeOnTheScreen();
});

test('after a purchase the selfie analysis replaces the swatches', async () => {
  const app = await renderApp({ entitlement: 'none' });
  await pressButton('Pick my skin type');
  await pressButton(/Use a selfie/);
  await pressButton(/free trial$/);
  await pressButton('I’m 18 or older');
  await waitFor(() => expect(app.getPathname()).toBe('/skin-analysis'));

  await pressButton('Back');

  await waitFor(() => expect(app.getPathname()).toBe('/'));
});

test('the tan level starts at that of the latest check-in', async () => {
  await renderApp({
    route: '/skin-type',
    entitlement: 'active',
    history: { plans: [{ elapsedDays: 6 }] },
  });

  expect(screen.getByText('4 of 10')).toBeOnTheScreen();
});
