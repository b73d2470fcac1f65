import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressButton } from '../../../test/helpers/accessActions';
import {
  buildExposureLog,
  buildRednessReport,
  buildSessionLog,
} from '../../../test/helpers/buildHistoryRecords';
import {
  buildDailySessions,
  PLAN_HISTORY_OPTIONS,
  signInDirectly,
  switchToNewPhone,
} from '../../../test/helpers/historySteps';
import { renderApp, type RenderAppOptions } from '../../../test/helpers/renderApp';

const TODAY = '2027-06-15';

function renderTracker(records: RenderAppOptions['records'], options: RenderAppOptions = {}) {
  return renderApp({ route: '/tracker', entitlement: 'expired', records, ...options });
}

test('invites a visitor without history to make a plan', async () => {
  const app = await renderApp({ route: '/tracker' });
  await pressButton('Go to Plan');
  await app.waitForIdle();
  expect(app.getPathname()).toBe('/plan');
});

test('shows Monday to Sunday with minutes, marks and totals, without a subscription', async () => {
  await renderTracker({
    sessionLog: buildDailySessions(3),
    skinReport: [buildRednessReport(TODAY, 2)],
  });

  const days = await screen.findAllByRole('button', { name: /day \d+ June/ });
  expect(days.map((day) => day.props.accessibilityLabel)).toEqual([
    'Monday 14 June, 20 minutes',
    'Tuesday 15 June, today, 0 minutes, rest',
    'Wednesday 16 June, 0 minutes, rest',
    'Thursday 17 June, 0 minutes',
    'Friday 18 June, 0 minutes',
    'Saturday 19 June, 0 minutes',
    'Sunday 20 June, 0 minutes',
  ]);
  expect(screen.getByLabelText('Minutes: 20')).toBeOnTheScreen();
});

test('describes a stopped session at its own local time', async () => {
  const stoppedFields = { frontSec: 45, backSec: 0, completed: false, isDone: false };
  await renderTracker({
    sessionLog: [
      buildSessionLog(TODAY, { ...stoppedFields, spfApplied: false, utcOffsetMinutes: -300 }),
    ],
  });

  expect(await screen.findByText('Session at 05:00')).toBeOnTheScreen();
  expect(screen.getByText('Stopped early')).toBeOnTheScreen();
  expect(screen.getByLabelText('Front: 45 s')).toBeOnTheScreen();
  expect(screen.getByText('No SPF')).toBeOnTheScreen();
  expect(screen.getByText('UV 6 · High')).toBeOnTheScreen();
});

test('does not call the date of a session and a burn a rest day', async () => {
  await renderTracker({
    sessionLog: [buildSessionLog(TODAY)],
    skinReport: [buildRednessReport(TODAY, 2)],
  });
  expect(await screen.findByText('Rest advised')).toBeOnTheScreen();
  expect(screen.queryByText('Rest day')).toBeNull();
});

test('the week buttons go back and return to this week', async () => {
  await renderTracker({ sessionLog: buildDailySessions(3) });

  await pressButton('Previous week');
  expect(await screen.findByText('7–13 Jun')).toBeOnTheScreen();
  expect(screen.getByLabelText('Minutes: 40')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();

  await pressButton('This week');
  expect(await screen.findByText('14–20 Jun')).toBeOnTheScreen();
});

test('a swipe selects the same weekday of the previous week', async () => {
  await renderTracker({ sessionLog: buildDailySessions(3) });
  const { width } = Dimensions.get('window');

  fireEvent.scroll(await screen.findByTestId('week-pager'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 0 },
      contentSize: { width: 2 * width, height: 200 },
      layoutMeasurement: { width, height: 200 },
    },
  });

  expect(await screen.findByRole('heading', { name: 'Tuesday 8 June' })).toBeOnTheScreen();
});

test('today is the date at the Dashboard’s location', async () => {
  const app = await renderTracker(
    { sessionLog: buildDailySessions(1) },
    { route: '/', location: 'sydney', now: '2027-06-15T20:00:00Z' },
  );
  await app.openRoute('/tracker');
  expect(
    await screen.findByRole('button', { name: /^Wednesday 16 June, today/, selected: true }),
  ).toBeOnTheScreen();
});

test('a session is deleted only after the confirmation', async () => {
  await renderTracker({ sessionLog: buildDailySessions(2, TODAY) });

  await pressButton('Delete session at 10:00');
  expect(await screen.findByText(/still counts toward today’s limit/)).toBeOnTheScreen();
  await pressButton('Cancel');
  expect(screen.getByLabelText('Minutes: 40')).toBeOnTheScreen();

  await pressButton('Delete session at 10:00');
  await pressButton('Delete session');
  expect(await screen.findByLabelText('Minutes: 20')).toBeOnTheScreen();
});

test('logged sun time can be deleted', async () => {
  await renderTracker({
    sessionLog: buildDailySessions(1),
    exposureLog: [buildExposureLog(TODAY, 40)],
  });
  await pressButton('Delete sun time from 08:00');
  await pressButton('Delete sun time');
  expect(await screen.findByText('Nothing recorded')).toBeOnTheScreen();
});

test('on a new phone history returns and its photos are not on this device', async () => {
  const app = await renderApp(PLAN_HISTORY_OPTIONS);
  await switchToNewPhone(app, '/tracker');

  await signInDirectly(app);
  await pressButton(/^Monday 14 June/);

  expect(await screen.findByText('Not on this device')).toBeOnTheScreen();
  expect(screen.getByText('Completed')).toBeOnTheScreen();
});

test('a first sync that fails says so and can be tried again', async () => {
  const app = await renderTracker({ sessionLog: buildDailySessions(1) });
  await switchToNewPhone(app, '/tracker');
  app.setApiFault('/sync', 'networkError');
  await signInDirectly(app);
  expect(await screen.findByText('Your history hasn’t loaded yet')).toBeOnTheScreen();
  expect(screen.queryByText('Your week starts here')).toBeNull();

  app.setApiFault('/sync', null);
  await pressButton('Try again');
  expect(await screen.findByLabelText('Minutes: 20')).toBeOnTheScreen();
});

test('a deletion that cannot be written is reported', async () => {
  const app = await renderTracker({ sessionLog: buildDailySessions(2, TODAY) });
  app.services.storage.isFull = true;
  await pressButton('Delete session at 10:00');
  await pressButton('Delete session');
  expect(await screen.findByText(/^The deletion isn’t saved yet/)).toBeOnTheScreen();
});
