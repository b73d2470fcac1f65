import type { LaunchOptions } from '../../client/launchOptions';
import type { Scenario } from '../screenshots/Scenario';

function createScenario(name: string, options: LaunchOptions): Scenario {
  return { name: `log-exposure-${name}`, route: '/log-exposure', options };
}

const WITH_SKIN_TYPE: LaunchOptions = { entitlement: 'none', history: {} };

export const scenarios: Scenario[] = [
  createScenario('morning', { ...WITH_SKIN_TYPE, now: '2027-06-15T08:30:00.000Z' }),
  createScenario('over-limit', { ...WITH_SKIN_TYPE, now: '2027-06-15T12:30:00.000Z' }),
  createScenario('no-skin-type', { now: '2027-06-15T12:30:00.000Z' }),
  createScenario('before-sunrise', { now: '2027-06-15T01:00:00.000Z' }),
  createScenario('no-uv-data', { isOffline: true }),
  createScenario('no-location', { location: 'denied' }),
];
