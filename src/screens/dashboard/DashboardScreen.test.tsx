import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_EMAIL } from '../../../dev/client/launchOptions';
import { signInByEmail } from '../../../test/helpers/accessActions';
import { switchToNewPhone } from '../../../test/helpers/historySteps';
import { renderApp } from '../../../test/helpers/renderApp';
import { HOUR_MS, SECOND_MS } from '../../engine/time';

const REYKJAVIK = { lat: 64.15, lon: -21.94 };

describe('verdict', () => {
  test('is no in Quito at noon, and names the next time at UV 3 to 6', async () => {
    await renderApp({ location: 'quito', now: '2027-03-20T17:20:00Z' });

    expect(await screen.findByText('Extreme UV. Stay in the shade.')).toBeOnTheScreen();
    expect(screen.getByText(/^Next UV 3–6 at 15:\d\d\.$/)).toBeOnTheScreen();
  });

  test('is yes in Tromsø at noon in June, with the sun up all day', async () => {
    await renderApp({ location: 'tromso', now: '2027-06-21T10:00:00Z' });

    expect(await screen.findByText('Yes, with sunscreen')).toBeOnTheScreen();
    expect(screen.getByText('Sun up all day')).toBeOnTheScreen();
  });

  test('is no in Tromsø at noon in December, in polar night', async () => {
    await renderApp({ location: 'tromso', now: '2027-12-21T11:00:00Z' });

    expect(await screen.findByText('No sun right now.')).toBeOnTheScreen();
    expect(screen.getByLabelText('No sunrise or sunset today: Polar night')).toBeOnTheScreen();
  });

  test('counts 23:30 in Reykjavik in June as daylight, with sunset after midnight', async () => {
    await renderApp({ location: REYKJAVIK, now: '2027-06-21T23:30:00Z' });

    expect(await screen.findByText('But the sun is too weak to tan.')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Sunset: 00:0\d$/)).toBeOnTheScreen();
  });

  test('disappears from a screen left open offline for 3 hours', async () => {
    const app = await renderApp();
    await screen.findByText('Tan now?');
    await app.setOffline(true);

    await app.setTime(app.services.clock.getTime() + 3 * HOUR_MS);

    expect(await screen.findByText(/over 3 hours old/)).toBeOnTheScreen();
    expect(screen.queryByText('Tan now?')).not.toBeOnTheScreen();
  });
});

describe('forecast', () => {
  test('is labelled as an estimate when the server has no model run', async () => {
    await renderApp();

    expect(await screen.findByText('Clear-sky UV estimate')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Typical temperature \d+°C$/)).toBeOnTheScreen();
  });

  test('reads "No peak today" in a London winter', async () => {
    await renderApp({ now: '2027-01-15T12:00:00Z' });

    expect(await screen.findByText('No peak today')).toBeOnTheScreen();
  });

  test('is requested with coordinates rounded to 0.01°', async () => {
    const app = await renderApp({ location: { lat: 51.507351, lon: -0.127758 } });

    expect(app.requests.map(({ url }) => url)).toContainEqual(
      expect.stringMatching(/\/forecast\?lat=51\.51&lon=-0\.13$/),
    );
  });

  test('is refreshed by a pull', async () => {
    const app = await renderApp({ now: '2027-06-15T08:00:00Z' });
    await app.setTime('2027-06-15T08:07:00Z');

    screen.getByTestId('screen-scroll').props.refreshControl.props.onRefresh();

    expect(await screen.findByText('Updated 09:07')).toBeOnTheScreen();
  });

  test('from an earlier day shows its date in the timestamp', async () => {
    const app = await renderApp({ now: '2027-06-15T08:00:00Z' });
    await app.setOffline(true);

    await app.setTime('2027-06-16T08:00:00Z');

    expect(await screen.findByText('Offline · updated 15 Jun, 09:00')).toBeOnTheScreen();
  });

  test('times out after 8 seconds without a response', async () => {
    const app = await renderApp({ apiFaults: { '/forecast': 'noResponse' } });
    await screen.findByLabelText('Loading the UV forecast');

    await app.advanceTime(8 * SECOND_MS);

    expect(await screen.findByText(/That took too long/)).toBeOnTheScreen();
  });

  test('loads when the connection returns', async () => {
    const app = await renderApp({ isOffline: true });
    await screen.findByText(/needs connection/);

    await app.setOffline(false);

    expect(await screen.findByText('Tan now?')).toBeOnTheScreen();
  });

  test('shows from the cache while neither the position nor the server answers', async () => {
    const app = await renderApp();
    await app.terminateApp();
    app.setApiFault('/forecast', 'noResponse');
    app.services.location.getCoordinates = () => new Promise(() => undefined);

    await app.restartApp();

    expect(await screen.findByText('Tan now?')).toBeOnTheScreen();
  });

  test('follows a 12-hour clock', async () => {
    await renderApp({ locale: { uses24HourClock: false } });

    expect(await screen.findByLabelText(/^Sunset: 9:1\d\sPM$/)).toBeOnTheScreen();
  });

  test('is read hour by hour by a screen reader', async () => {
    await renderApp({ now: '2027-06-15T08:00:00Z' });
    const chart = await screen.findByLabelText(/^24-hour UV curve/);

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(await screen.findByText(/^10:00 · \d+°C$/)).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('links to system settings when it is denied', async () => {
    const app = await renderApp({ location: 'denied' });

    fireEvent.press(await screen.findByRole('button', { name: 'Open system settings' }));

    expect(app.services.system.appSettingsOpenCount).toBe(1);
  });

  test('is used once it is granted in system settings', async () => {
    const app = await renderApp({ location: 'denied' });
    await app.lockPhone();
    app.services.location.setPosition('sydney');

    await app.unlockPhone();

    expect(
      await screen.findByRole('button', { name: /^Sydney.*Change location$/ }),
    ).toBeOnTheScreen();
  });

  test('can be replaced by a city while it is granted', async () => {
    await renderApp();

    fireEvent.press(await screen.findByRole('button', { name: /Change location$/ }));
    fireEvent.changeText(await screen.findByLabelText('City, island or beach'), 'CANCÚN ');
    fireEvent.press((await screen.findAllByRole('button', { name: /^Cancún/ }))[0]!);

    expect(
      await screen.findByRole('button', { name: 'Cancún, Mexico. Change location' }),
    ).toBeOnTheScreen();
  });
});

test('a known skin type gives a time to burn and a vitamin D time', async () => {
  const skinProfile = {
    id: 'profile',
    fitzpatrick: 2,
    aiFitzpatrick: null,
    undertone: 'neutral',
    tanLevel: 0,
    photoId: null,
    createdAt: '2027-06-01T00:00:00Z',
  } as const;
  await renderApp({ now: '2027-06-15T12:00:00Z', records: { skinProfile: [skinProfile] } });

  expect(await screen.findByLabelText(/^Time to burn: 2\d min$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Vitamin D, rough estimate: (9|1\d) min$/)).toBeOnTheScreen();
});

test('the skin type is not asked for while the account’s history is loading', async () => {
  const app = await renderApp({ entitlement: 'active', history: {} });
  await switchToNewPhone(app, '/sign-in');
  app.setApiFault('/sync', 'noResponse');

  await signInByEmail(app, DEFAULT_EMAIL);
  await screen.findByText('Your skin today');

  expect(screen.queryByRole('button', { name: 'Pick my skin type' })).not.toBeOnTheScreen();
});
