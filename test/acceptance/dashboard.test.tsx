import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../helpers/renderApp';

test('check 1: a fresh install with location allowed shows the UV dashboard without sign-in', async () => {
  await renderApp({
    isOnboarded: false,
    permissions: { location: 'undetermined' },
    now: '2027-06-15T11:30:00Z',
  });

  for (let pageIndex = 0; pageIndex < 3; pageIndex++) {
    fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));
  }
  fireEvent.press(await screen.findByRole('button', { name: 'Use my location' }));

  expect(await screen.findByLabelText(/^UV index [67], High$/)).toBeOnTheScreen();
  expect(screen.getByText(/^\d+°C$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Sunrise: 04:4\d$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Sunset: 21:1\d$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^24-hour UV curve/)).toBeOnTheScreen();
  expect(screen.getByText('Yes, with sunscreen')).toBeOnTheScreen();
});

test('check 2: with location denied, picking a city loads that city', async () => {
  const app = await renderApp({ isOnboarded: false, location: 'denied' });

  fireEvent.press(await screen.findByRole('button', { name: 'Skip' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Use my location' }));
  fireEvent.changeText(await screen.findByLabelText('City, island or beach'), 'cancun');
  fireEvent.press((await screen.findAllByRole('button', { name: /^Cancún/ }))[0]!);

  expect(await screen.findByLabelText(/^Sunrise: 06:0\d$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancún, Mexico. Change location' })).toBeOnTheScreen();
  expect(app.getAppState().records.getRecords('settings')[0]?.manualLocation?.label).toBe(
    'Cancún, Mexico',
  );
});

test('check 3: offline with a cache 4 hours old, values show with a timestamp and no verdict', async () => {
  const app = await renderApp({ now: '2027-06-15T08:00:00Z' });
  await screen.findByText('Tan now?');
  await app.terminateApp();
  await app.setOffline(true);
  await app.setTime('2027-06-15T12:00:00Z');

  await app.restartApp();

  expect(await screen.findByLabelText(/^UV index [67], High$/)).toBeOnTheScreen();
  expect(screen.getByText('Offline · updated 09:00')).toBeOnTheScreen();
  expect(screen.queryByText('Tan now?')).not.toBeOnTheScreen();
});
