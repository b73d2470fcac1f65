import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/helpers/accessActions';
import { renderApp } from '../../../test/helpers/renderApp';

async function launchWithUnreadableStorage() {
  const app = await renderApp({ entitlement: 'active', history: { skinType: 2 } });
  await app.terminateApp();
  const storedEntries = new Map(app.services.storage.entries);
  const readSpy = jest
    .spyOn(app.services.storage, 'multiGet')
    .mockRejectedValue(new Error('disk I/O error'));
  await app.restartApp();
  return { app, storedEntries, readSpy };
}

test('unreadable storage at launch is reported and left unchanged', async () => {
  const { app, storedEntries } = await launchWithUnreadableStorage();

  expect(screen.getByText('Sunpace can’t open your data')).toBeOnTheScreen();
  expect(app.services.storage.entries).toEqual(storedEntries);
});

test('"Try again" opens the app with its data once storage is readable', async () => {
  const { readSpy } = await launchWithUnreadableStorage();

  readSpy.mockRestore();
  await pressButton(/^Try again$/i);

  expect(await screen.findByText('Type II')).toBeOnTheScreen();
});
