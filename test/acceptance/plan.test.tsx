import { fireEvent, screen } from '@testing-library/react-native';

import { getActivePlan } from '../../src/state/plan/getActivePlan';
import { pressButton } from '../helpers/accessActions';
import { renderApp } from '../helpers/renderApp';

test.each([
  { location: 'london', now: '2027-06-15T05:00:00Z', expectedSpf: 30 },
  { location: 'cancun', now: '2027-06-15T11:00:00Z', expectedSpf: 50 },
] as const)(
  'check 6: a 5-day plan for type III in $location has 5 days, starts at 60% of base and uses SPF $expectedSpf',
  async ({ location, now, expectedSpf }) => {
    const app = await renderApp({
      route: '/plan',
      location,
      now,
      entitlement: 'active',
      history: { skinType: 3 },
    });

    await pressButton('New plan');
    fireEvent.press(await screen.findByRole('radio', { name: '5 days' }));
    await pressButton('See my days');
    await pressButton('Start plan');

    // The window peaks at UV 6, so the base is 12 × 10 / 6 = 20 minutes.
    const todayText = `Front 12 min, Back 12 min, SPF ${expectedSpf}, Intensity Low`;
    expect(await screen.findByRole('button', { name: new RegExp(todayText) })).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/plan');
    const { planDays } = getActivePlan(app.getAppState().records, Date.parse(now))!;
    expect(planDays.map(({ frontMin }) => frontMin)).toEqual([12, 15, 18, 20, 20]);
    expect(planDays.map(({ peakUv, spf }) => [peakUv >= 8, spf])).toEqual(
      Array(5).fill([expectedSpf === 50, expectedSpf]),
    );
  },
);

test('a Cancún plan made in London shows Cancún times and reminds at those instants', async () => {
  const app = await renderApp({
    route: '/new-plan',
    location: 'london',
    now: '2027-01-19T09:00:00Z',
    entitlement: 'active',
    history: {},
  });

  await pressButton(/Change destination/);
  fireEvent.changeText(await screen.findByLabelText('City, island or beach'), 'cancun');
  await pressButton('Cancún, Mexico');
  await screen.findByRole('radio', { name: /^Today, peak UV/ });
  await pressButton('See my days');
  await pressButton('Start plan');
  await screen.findByText('Coming up');
  await app.waitForIdle();

  const reminder = app.services.notifier
    .getPendingNotifications()
    .find(({ title }) => title === 'Your window is open')!;
  const cancunTime = new Date(reminder.triggerTime - 5 * 3_600_000).toISOString().slice(11, 16);
  expect(cancunTime).toMatch(/^10:\d\d$/);
  expect(
    screen.getByRole('button', { name: new RegExp(`^Today, .*\\. ${cancunTime}–`) }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Times are local to Cancún.')).toBeOnTheScreen();
});
