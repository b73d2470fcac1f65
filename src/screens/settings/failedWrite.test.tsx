import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/helpers/accessActions';
import { renderApp } from '../../../test/helpers/renderApp';

const BANNER_TEXT = /^Your latest changes aren’t saved/;

async function changeUnitsOnFullDisk() {
  const app = await renderApp({ route: '/settings' });
  app.services.storage.isFull = true;
  fireEvent.press(screen.getByRole('radio', { name: 'Fahrenheit' }));
  await app.waitForIdle();
  return app;
}

test('a failed write shows a banner and keeps the change', async () => {
  await changeUnitsOnFullDisk();

  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Fahrenheit' })).toBeChecked();
});

test('"Save again" stores the change and removes the banner', async () => {
  const app = await changeUnitsOnFullDisk();

  app.services.storage.isFull = false;
  await pressButton('Save again');
  await app.waitForIdle();

  expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  await app.restartApp('/settings');
  expect(screen.getByRole('radio', { name: 'Fahrenheit' })).toBeChecked();
});
