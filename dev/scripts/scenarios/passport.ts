import { addDaysToDate, SECOND_MS } from '../../../src/engine/time';
import { badgeCodeSchema } from '../../../src/schemas/badge';
import type { ApiFault } from '../../client/apiMonitor';
import type { LaunchOptions } from '../../client/launchOptions';
import { FULL_HISTORY } from '../../client/sampleHistory';
import type { Scenario } from '../screenshots/Scenario';
import { signInWithSyncFault } from './tracker';

const route = '/passport';
const options: LaunchOptions = { entitlement: 'active', history: FULL_HISTORY };
const allUnlocks = badgeCodeSchema.options.map((code, index) => {
  const date = addDaysToDate('2027-05-03', 3 * index);
  return { id: `${code}:${date}`, code, date, unlockedAt: `${date}T10:00:00.000Z` };
});

const waitForDialog: Scenario['prepare'] = async (page, controls) => {
  await controls.waitForIdle();
  await controls.advanceTime(SECOND_MS);
  await page.getByText('Added to your passport').waitFor();
  await page.waitForTimeout(SECOND_MS);
};

function createSyncFaultScenario(name: string, fault: ApiFault): Scenario {
  return {
    name,
    route: '/tracker',
    async prepare(page, controls) {
      await signInWithSyncFault(fault)(page, controls);
      await page.getByText('You’re signed in').waitFor();
      await controls.openRoute(route);
    },
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'passport-complete',
    route,
    options: { ...options, records: { badgeUnlock: allUnlocks } },
  },
  { name: 'passport-progress', route, options },
  { name: 'passport-fresh', route },
  createSyncFaultScenario('passport-loading', 'noResponse'),
  createSyncFaultScenario('passport-offline', 'networkError'),
  {
    name: 'passport-badge',
    route,
    options,
    prepare: (page) => page.getByRole('button', { name: /^SPF Hero/ }).click(),
  },
  {
    name: 'passport-unlock',
    route,
    options: { entitlement: 'active', history: { plans: [{ days: 3, elapsedDays: 3 }] } },
    async prepare(page, controls) {
      await controls.restartApp({
        history: { idPrefix: 'later', plans: [{ days: 5, elapsedDays: 12 }] },
      });
      await waitForDialog(page, controls);
    },
  },
];
