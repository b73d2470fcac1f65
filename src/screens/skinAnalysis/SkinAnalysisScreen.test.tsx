import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openSkinCamera, pressButton } from '../../../test/helpers/accessActions';
import {
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from '../../../test/helpers/renderApp';
import type { Fitzpatrick } from '../../schemas/skin';

const getProfiles = (app: RenderedApp) => app.getAppState().records.getRecords('skinProfile');
const findSlider = () => screen.findByLabelText('Adjust skin type');

/** Opens Skin Analysis over the Tracker and goes on to the camera. */
async function openCamera(options: RenderAppOptions = {}) {
  const app = await renderApp({ route: '/tracker', entitlement: 'active', ...options });
  await app.openRoute('/skin-analysis');
  await openSkinCamera();
  return app;
}

async function takePhoto(options?: RenderAppOptions) {
  const app = await openCamera(options);
  await pressButton('Take photo');
  return app;
}

async function showResultOfType(fitzpatrick: Fitzpatrick, options?: RenderAppOptions) {
  const app = await openCamera(options);
  jest
    .spyOn(app.getAppState().api, 'analyzeSkin')
    .mockResolvedValue({ fitzpatrick, undertone: 'warm', tanLevel: 2 });
  await pressButton('Take photo');
  await findSlider();
  return app;
}

async function expectNoPhoto(app: RenderedApp) {
  await app.waitForIdle();
  const { photos, temporaryPhotos } = app.services.photoStore;
  expect([...photos.keys(), ...temporaryPhotos.keys()]).toEqual([]);
}

test('a free user is sent to the Paywall', async () => {
  const app = await renderApp();

  await app.openRoute('/skin-analysis');

  await waitFor(() => expect(app.getPathname()).toBe('/paywall'));
});

describe('the result', () => {
  test('is saved with its photo, and the screen closes', async () => {
    const app = await takePhoto();

    await pressButton('Save');

    await waitFor(() => expect(app.getPathname()).toBe('/tracker'));
    const [profile] = getProfiles(app);
    expect(profile?.aiFitzpatrick).toBe(profile?.fitzpatrick);
    expect([...app.services.photoStore.photos.keys()]).toEqual([
      expect.stringContaining(`/${profile?.photoId}`),
    ]);
  });

  test.each([
    [1, 1, 2],
    [3, 2, 4],
    [6, 5, 6],
  ] as const)(
    'of type %i can be adjusted from %i to %i',
    async (type, minimumValue, maximumValue) => {
      await showResultOfType(type);

      expect((await findSlider()).props).toMatchObject({ minimumValue, maximumValue });
    },
  );

  test('warns that a darker type lengthens sessions, and saves both types', async () => {
    const app = await showResultOfType(3);

    fireEvent(await findSlider(), 'valueChange', 4);
    await screen.findByText(/^A darker type lengthens your sessions/);
    await pressButton('Save');

    await waitFor(() =>
      expect(getProfiles(app)).toMatchObject([{ fitzpatrick: 4, aiFitzpatrick: 3 }]),
    );
  });

  test('of type I recommends shade at UV 8 or more', async () => {
    await showResultOfType(1, { location: 'quito', now: '2027-03-20T17:20:00Z' });

    expect(await screen.findByText('Stay in the shade for now')).toBeOnTheScreen();
  });

  test('of type I has no shade notice in weaker sun', async () => {
    const app = await showResultOfType(1);
    await app.waitForIdle();

    expect(screen.queryByText('Stay in the shade for now')).toBeNull();
  });

  test('keeps no photo after Retake', async () => {
    const app = await showResultOfType(3);

    await pressButton('Retake');

    await screen.findByRole('button', { name: 'Take photo' });
    await expectNoPhoto(app);
  });

  test('keeps no photo when the screen is closed without saving', async () => {
    const app = await showResultOfType(3);

    await app.restartApp();

    await expectNoPhoto(app);
  });
});

describe('an error', () => {
  test('from a dark photo gives a tip and keeps nothing', async () => {
    const app = await takePhoto({ photo: 'too-dark' });

    expect(await screen.findByText(/Face a window in daylight/)).toBeOnTheScreen();
    await expectNoPhoto(app);
  });

  test('while offline needs connection, and a retake works online', async () => {
    const app = await takePhoto({ isOffline: true });
    await screen.findByText(/needs connection\. Go online/);

    await app.setOffline(false);
    await pressButton('Retake');
    await pressButton('Take photo');

    expect(await screen.findByText('Estimate')).toBeOnTheScreen();
  });

  test('appears after 20 seconds without a response', async () => {
    const app = await takePhoto({ apiFaults: { '/skin/analyze': 'noResponse' } });
    await app.waitForIdle();
    await app.advanceTime(19_999);
    expect(screen.getByText('Reading your skin')).toBeOnTheScreen();

    await app.advanceTime(1);

    expect(await screen.findByText('That took too long')).toBeOnTheScreen();
  });

  test('from an expired sign-in opens Sign-in', async () => {
    const app = await takePhoto({
      apiFaults: { '/skin/analyze': { status: 401, code: 'unauthorized' } },
    });

    await pressButton('Sign in');

    await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
  });

  test('offers the swatches, whose Save returns to the screen that asked', async () => {
    const app = await takePhoto({ photo: 'no-face' });

    await pressButton('Pick my type instead');
    fireEvent.press(await screen.findByRole('radio', { name: /^Type 2,/ }));
    await pressButton('Save');

    await waitFor(() => expect(app.getPathname()).toBe('/tracker'));
  });
});

describe('the camera', () => {
  test('when denied links to the system settings', async () => {
    const app = await openCamera({ permissions: { camera: 'denied' } });

    await pressButton('Open system settings');

    expect(app.services.system.appSettingsOpenCount).toBe(1);
  });

  test('opens on return from the system settings with the permission', async () => {
    const app = await openCamera({ permissions: { camera: 'denied' } });
    await screen.findByText('The camera is off');

    await app.lockPhone();
    app.services.camera.setPermission('granted');
    await app.unlockPhone();

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  test('takes one photo on a double tap', async () => {
    const app = await openCamera();
    const shutter = await screen.findByRole('button', { name: 'Take photo', disabled: false });

    fireEvent.press(shutter);
    fireEvent.press(shutter);

    await findSlider();
    expect(app.requests.filter(({ path }) => path === '/skin/analyze')).toHaveLength(1);
  });
});
