import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import { SECOND_PLAN_DAY, submitCheckInPhoto } from '../../../test/helpers/checkInSteps';
import {
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from '../../../test/helpers/renderApp';
import { DAY_MS } from '../../engine/time';
import { reportRedness } from '../../state/checkIn/reportRedness';

function renderCheckIn(options: RenderAppOptions = {}) {
  return renderApp({ ...SECOND_PLAN_DAY, route: '/check-in', ...options });
}

function listPhotoIds(app: RenderedApp) {
  return app.services.photoStore.listPhotoIds(app.getAppState().account.store.getState().user!.id);
}

test('unchanged skin leaves the plan as it is', async () => {
  await renderCheckIn();

  await submitCheckInPhoto();

  expect(await screen.findByText('Your plan stays as it is.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Evenness: 3 of 3, Even')).toBeOnTheScreen();
});

test('the new photo is kept on the phone and compared with the selfie', async () => {
  const app = await renderCheckIn();

  await submitCheckInPhoto();

  expect(await screen.findByLabelText('Compare today’s photo with First selfie')).toBeOnTheScreen();
  expect(await listPhotoIds(app)).toContain(
    app.getAppState().records.getRecords('checkIn')[0]?.photoId,
  );
});

test('without an earlier photo on the phone the new one is a baseline', async () => {
  await renderCheckIn({ history: { ...SECOND_PLAN_DAY.history, hasPhotos: false } });

  await submitCheckInPhoto();

  expect(await screen.findByText(/This is your baseline/)).toBeOnTheScreen();
});

test('reported redness wins over a photo without any', async () => {
  await renderCheckIn();

  await submitCheckInPhoto(/^A little pink/);

  expect(await screen.findByLabelText('Redness: 1 of 3, Slight')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Today: was 15\s\+\s15\smin, now 12\s\+\s12\smin\. Held/),
  ).toBeOnTheScreen();
});

test('a burn reported for the back does not make the next photo read red', async () => {
  const app = await renderCheckIn();
  await submitCheckInPhoto(/^Red or sore/);
  await screen.findByText('Time to rest');
  await app.setTime(app.services.clock.getTime() + 2 * DAY_MS);

  await submitCheckInPhoto();

  expect(await screen.findByLabelText('Redness: 0 of 3, None')).toBeOnTheScreen();
});

test('a camera that failed to start can be tried again', async () => {
  const app = await renderCheckIn();
  const workingPreview = app.services.camera.Preview;
  app.services.camera.Preview = function FailingPreview({ onError }) {
    useEffect(onError, [onError]);
    return null;
  };

  fireEvent.press(await screen.findByRole('radio', { name: /^No\./ }));
  fireEvent.press(
    await screen.findByRole('button', { name: 'Take today’s photo', disabled: false }),
  );
  await screen.findByText('The camera didn’t start');
  app.services.camera.Preview = workingPreview;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(
    await screen.findByRole('button', { name: 'Take photo', disabled: false }),
  ).toBeOnTheScreen();
});

test('the changed days after a burn come with the dose limit warning', async () => {
  await renderCheckIn();

  await submitCheckInPhoto(/^Red or sore/);

  expect(await screen.findByText('Use the timer for your next sessions')).toBeOnTheScreen();
});

test('redness 3 says when to see a doctor', async () => {
  await renderCheckIn();

  await submitCheckInPhoto(/^Badly burned/);

  expect(await screen.findByText('When to see a doctor')).toBeOnTheScreen();
});

test('a second visit on the same day shows the saved check-in', async () => {
  const app = await renderCheckIn();
  await submitCheckInPhoto();
  await screen.findByText('No redness');

  await app.restartApp('/check-in');

  expect(await screen.findByText('You’ve checked in for today.')).toBeOnTheScreen();
});

test('a refused photo keeps nothing', async () => {
  const app = await renderCheckIn({ photo: 'too-dark' });
  const photoIdsBefore = await listPhotoIds(app);

  await submitCheckInPhoto();

  expect(await screen.findByRole('button', { name: 'Retake' })).toBeOnTheScreen();
  expect(app.getAppState().records.getRecords('checkIn')).toEqual([]);
  expect(await listPhotoIds(app)).toEqual(photoIdsBefore);
});

test('a reported burn applies even if the photo is refused', async () => {
  const app = await renderCheckIn({ photo: 'too-dark' });

  await submitCheckInPhoto(/^Red or sore/);
  await screen.findByRole('button', { name: 'Retake' });

  await app.restartApp('/session');
  expect(await screen.findByText(/^Sessions pause for two days/)).toBeOnTheScreen();
});

test('a red result is kept when the user leaves during the analysis', async () => {
  const app = await renderCheckIn({ photo: 'portrait-burned' });
  const { api, records } = app.getAppState();
  const { analyzeCheckIn } = api;
  jest.spyOn(api, 'analyzeCheckIn').mockImplementation(async (request) => {
    const result = await analyzeCheckIn(request);
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    return result;
  });

  await submitCheckInPhoto();

  await waitFor(() => expect(records.getRecords('checkIn')).toMatchObject([{ photoId: null }]), {
    timeout: 30_000,
  });
  expect(records.getRecords('skinReport').at(-1)?.redness).toBeGreaterThanOrEqual(2);
});

test('a check-in shows the burn reported later on its date', async () => {
  const app = await renderCheckIn();
  await submitCheckInPhoto();
  await screen.findByText('No redness');

  reportRedness(app.getAppState(), '2027-01-19', 2);

  expect(await screen.findByText('Time to rest')).toBeOnTheScreen();
});

test('a photo without a face is not uploaded', async () => {
  const app = await renderCheckIn({ photo: 'no-face' });

  await submitCheckInPhoto();

  expect(await screen.findByText('No face found')).toBeOnTheScreen();
  expect(app.requests.map(({ path }) => path)).not.toContain('/checkins/analyze');
});

test('offline, redness can be reported without a photo', async () => {
  const app = await renderCheckIn();
  await app.setOffline(true);
  await screen.findByText(/needs connection/);

  fireEvent.press(screen.getByRole('radio', { name: /^Red or sore/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Continue without a photo' }));

  expect(await screen.findByLabelText(/^Tomorrow: .* now Rest\./)).toBeOnTheScreen();
});

test('an expired subscription opens the Paywall', async () => {
  const app = await renderCheckIn({ entitlement: 'expired' });

  expect(app.getPathname()).toBe('/paywall');
});

test('without a running plan there is no check-in', async () => {
  await renderCheckIn({ history: {} });

  expect(await screen.findByText('No check-in today')).toBeOnTheScreen();
});
