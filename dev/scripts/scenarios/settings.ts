import type { LaunchOptions } from '../../client/launchOptions';
import { FULL_HISTORY } from '../../client/sampleHistory';
import type { Scenario } from '../screenshots/Scenario';

const route = '/settings';
const options: LaunchOptions = { entitlement: 'active', history: FULL_HISTORY };

export const scenarios: Scenario[] = [
  { name: 'settings-subscriber', route, options },
  { name: 'settings-signed-out', route, options: { permissions: { notifications: 'denied' } } },
  {
    name: 'settings-inexact-alarms',
    route,
    options: { entitlement: 'trial', areExactAlarmsAllowed: false },
  },
  {
    name: 'settings-offline',
    route,
    options: { ...options, entitlement: 'expired', isOffline: true },
  },
  {
    name: 'settings-sign-out',
    route,
    options: { ...options, isOffline: true },
    prepare: (page) => page.getByRole('button', { name: 'Sign out' }).click(),
  },
  {
    name: 'settings-delete-account',
    route,
    options: { ...options, isOffline: true },
    async prepare(page) {
      await page.getByRole('button', { name: 'Delete account' }).click();
      await page.getByRole('button', { name: 'Delete everything' }).click();
    },
  },
  { name: 'settings-photos', route: '/stored-photos', options },
  { name: 'settings-photos-empty', route: '/stored-photos' },
  { name: 'settings-plans', route: '/stored-plans', options },
  { name: 'settings-plans-empty', route: '/stored-plans' },
  {
    name: 'settings-expired-sign-in',
    route,
    options: { ...options, apiFaults: { '/sync': { status: 401, code: 'unauthorized' } } },
  },
];
