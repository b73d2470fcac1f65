import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/helpers/accessActions';
import { renderApp, type RenderAppOptions } from '../../../test/helpers/renderApp';
import { buildSkinReport } from '../../../test/sync/buildRecords';

/** 09:00 in London on day 2 of 5, whose sides are 12, 15, 18, 20 and 20 minutes. */
const SECOND_DAY: RenderAppOptions = {
  route: '/plan',
  entitlement: 'active',
  history: { plans: [{ elapsedDays: 1 }] },
};

test('a free user’s New plan opens the Paywall', async () => {
  const app = await renderApp({ route: '/plan' });

  await pressButton('New plan');
  await app.waitForIdle();

  expect(app.getPathname()).toBe('/paywall');
});

test.each([
  { entitlement: 'active', expectedPathname: '/session' },
  { entitlement: 'expired', expectedPathname: '/paywall' },
] as const)(
  'today’s card opens $expectedPathname when the subscription is $entitlement',
  async ({ entitlement, expectedPathname }) => {
    const app = await renderApp({ ...SECOND_DAY, entitlement });

    await pressButton(/^Today, .*Front 15 min/);
    await app.waitForIdle();

    expect(app.getPathname()).toBe(expectedPathname);
  },
);

test('Rest today moves the ramp to tomorrow and can be undone', async () => {
  await renderApp(SECOND_DAY);

  await pressButton('Rest today');
  await pressButton('Make it a rest day');
  expect(await screen.findByLabelText(/^Day 3 .*Front 15 min.*you rested/)).toBeOnTheScreen();
  await pressButton('Undo rest');

  expect(await screen.findByLabelText(/^Day 3 .*Front 18 min/)).toBeOnTheScreen();
});

test('only the two session days after redness warn that the minutes may be too long', async () => {
  const skinReport = buildSkinReport({
    planId: 'sample-plan-1',
    date: '2027-06-15',
    redness: 1,
    createdAt: '2027-06-15T07:00:00Z',
  });
  await renderApp({ ...SECOND_DAY, records: { skinReport: [skinReport] } });

  expect(screen.getAllByText('Use the session timer')).toHaveLength(2);
  expect(screen.getByLabelText(/^Today, .*minutes may be too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Day 3 .*minutes may be too long/)).toBeOnTheScreen();
});

test('today’s card says that the timer may stop before the planned minutes', async () => {
  await renderApp(SECOND_DAY);

  expect(screen.getByLabelText(/^Today, .*timer: it may stop sooner/)).toBeOnTheScreen();
});

test('a missed day is skipped, and the next day says why it is shorter', async () => {
  const app = await renderApp(SECOND_DAY);

  await app.setTime('2027-06-16T06:00:00Z');

  expect(screen.getByLabelText(/^Day 2 · Yesterday, Skipped/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Today, .*Front 15 min.*you missed a day/)).toBeOnTheScreen();
});

test('a plan made before a cloudier run is updated after it and says why', async () => {
  const app = await renderApp(SECOND_DAY);
  expect(screen.getByLabelText(/^Day 5 .*Planned.*Clear-sky estimate/)).toBeOnTheScreen();

  await app.setForecastRun(true);
  await app.setTime('2027-06-15T08:15:00Z');

  expect(
    await screen.findByLabelText(/^Day 5 .*Rest day, Forecast: .*without cloud.*lowered the peak/),
  ).toBeOnTheScreen();
});

test('the tan chart and the photo timeline show each check-in', async () => {
  await renderApp({ ...SECOND_DAY, history: { plans: [{ elapsedDays: 3 }] } });

  expect(
    screen.getByLabelText('Tan level: Saturday 2, Sunday 2, Monday 3. Target 6'),
  ).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Photo, 1[34] Jun$/)).toHaveLength(2);
});

test('after its last date a plan is stored as completed and gets a wrap-up', async () => {
  const app = await renderApp(SECOND_DAY);

  await app.setTime('2027-06-19T06:00:00Z');

  expect(screen.getByLabelText('Sessions: 1 of 5')).toBeOnTheScreen();
  expect(app.getAppState().records.getRecords('plan')[0]?.status).toBe('completed');
});

test('deleting a plan asks first and leaves the empty tab', async () => {
  await renderApp(SECOND_DAY);

  await pressButton('Delete plan');
  await pressButton('Delete');

  expect(await screen.findByText('Tan at your skin’s pace')).toBeOnTheScreen();
});

test('earlier plans are paged and stay readable without a subscription', async () => {
  const plans = [80, 70, 60, 50, 40, 30, 20].map((elapsedDays) => ({ elapsedDays }));
  await renderApp({ route: '/plan', entitlement: 'expired', history: { plans } });
  expect(screen.getAllByRole('button', { name: /Finished$/ })).toHaveLength(5);

  await pressButton('Show older');
  await pressButton(/27–31 Mar 2027/);

  expect(await screen.findAllByLabelText(/^Day \d .*, Done/)).toHaveLength(5);
});

test('an unknown plan says so and leads to the Plan tab', async () => {
  await renderApp({ route: '/plans/unknown' });

  await pressButton('See my plans');

  expect(await screen.findByText('Tan at your skin’s pace')).toBeOnTheScreen();
});
