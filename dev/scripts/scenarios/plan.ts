import { DAY_MS } from '../../../src/engine/time';
import type { LaunchOptions } from '../../client/launchOptions';
import { FULL_HISTORY } from '../../client/sampleHistory';
import type { Scenario } from '../screenshots/Scenario';

const SUBSCRIBER: LaunchOptions = {
  location: 'cancun',
  now: '2027-01-19T13:40:00Z',
  entitlement: 'active',
};
const MID_PLAN: LaunchOptions = { ...SUBSCRIBER, history: FULL_HISTORY, hasForecastRun: true };
const SECOND_DAY: LaunchOptions = { ...SUBSCRIBER, history: { plans: [{ elapsedDays: 1 }] } };
const STARTS_LATER: LaunchOptions = {
  ...SUBSCRIBER,
  history: { plans: [{ days: 3, elapsedDays: -3 }] },
};
const BURNED: LaunchOptions = {
  ...SECOND_DAY,
  records: {
    skinReport: [
      {
        id: 'burn',
        planId: 'sample-plan-1',
        date: '2027-01-19',
        redness: 2,
        evenness: null,
        tanLevel: null,
        createdAt: '2027-01-19T13:00:00Z',
      },
    ],
  },
};

const FIRST_SESSION_AFTER_BURN = '2027-01-21T13:40:00Z';

function pressButton(name: string): NonNullable<Scenario['prepare']> {
  return (page) => page.getByRole('button', { name, exact: true }).click();
}

export const scenarios: Scenario[] = [
  { name: 'plan-locked', route: '/plan' },
  { name: 'plan-empty', route: '/plan', options: SUBSCRIBER },
  { name: 'plan-active', route: '/plan', options: MID_PLAN },
  {
    name: 'plan-window-open',
    route: '/plan',
    options: { ...SUBSCRIBER, now: '2027-01-19T15:50:00Z', history: FULL_HISTORY },
  },
  { name: 'plan-burned', route: '/plan', options: BURNED },
  {
    name: 'plan-after-burn',
    route: '/plan',
    options: BURNED,
    prepare: (_page, controls) => controls.setTime(FIRST_SESSION_AFTER_BURN),
  },
  {
    name: 'plan-newer-forecast',
    route: '/plan',
    options: { ...SECOND_DAY, locale: { uses24HourClock: false } },
    async prepare(_page, controls) {
      await controls.setForecastRun(true);
      await controls.advanceTime(DAY_MS);
    },
  },
  {
    name: 'plan-starts-later',
    route: '/plan',
    options: { ...STARTS_LATER, permissions: { notifications: 'denied' } },
    prepare: (_page, controls) => controls.setLocation('london'),
  },
  {
    name: 'plan-expired',
    route: '/plan',
    options: {
      ...SUBSCRIBER,
      entitlement: 'expired',
      history: { plans: [{ days: 3, elapsedDays: 2 }], hasPhotos: false },
    },
  },
  {
    name: 'plan-rest-sheet',
    route: '/plan',
    options: SECOND_DAY,
    prepare: pressButton('Rest today'),
  },
  {
    name: 'plan-delete-sheet',
    route: '/plan',
    options: SECOND_DAY,
    prepare: pressButton('Delete plan'),
  },
  {
    name: 'plan-finished',
    route: '/plan',
    options: {
      ...SUBSCRIBER,
      history: { plans: [80, 70, 60, 50, 40, 30, 6].map((elapsedDays) => ({ elapsedDays })) },
    },
  },
  { name: 'plan-earlier', route: '/plans/sample-plan-1', options: MID_PLAN },
  { name: 'plan-unknown', route: '/plans/unknown' },
  { name: 'plan-card-pending', route: '/', options: MID_PLAN },
  { name: 'plan-card-rest', route: '/', options: BURNED },
  {
    name: 'plan-card-after-burn',
    route: '/',
    options: BURNED,
    prepare: (_page, controls) => controls.setTime(FIRST_SESSION_AFTER_BURN),
  },
  {
    name: 'plan-card-done',
    route: '/',
    options: {
      ...SUBSCRIBER,
      now: '2027-01-20T13:40:00Z',
      history: { plans: [{ elapsedDays: 1 }] },
    },
    // The sample history has sessions only before today, so the clock goes back to the last one.
    prepare: (_page, controls) =>
      controls.setTime('2027-01-19T18:00:00Z').then(() => controls.restartApp()),
  },
  { name: 'plan-card-starts-later', route: '/', options: STARTS_LATER },
  { name: 'plan-card-none', route: '/', options: SUBSCRIBER },
  { name: 'plan-card-locked', route: '/' },
];
