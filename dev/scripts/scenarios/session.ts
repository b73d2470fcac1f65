import type { Page } from 'playwright-core';

import { MINUTE_MS } from '../../../src/engine/time';
import { accountSettingsSchema, SETTINGS_ID } from '../../../src/schemas/settings';
import type { DevControls } from '../../client/DevControls';
import type { LaunchOptions } from '../../client/launchOptions';
import { LOCATION_PRESETS } from '../../client/locationPresets';
import type { Scenario } from '../screenshots/Scenario';

/** A button to press, or minutes to let pass. */
type Step = string | number | ((controls: DevControls) => Promise<void>);

const SUBSCRIBER: LaunchOptions = {
  now: '2027-06-15T09:30:00.000Z',
  entitlement: 'active',
  history: { plans: [{ elapsedDays: 2 }] },
};
const START: Step[] = ['Start session', 'Sunscreen is on'];
const CANCUN_SETTINGS = [
  accountSettingsSchema.parse({ id: SETTINGS_ID, manualLocation: LOCATION_PRESETS.cancun }),
];

const MORNING_WALK = {
  id: 'walk',
  date: '2027-06-15',
  utcOffsetMinutes: 60,
  startedAt: '2027-06-15T08:30:00.000Z',
  durationMinutes: 30,
  countedDose: 150,
};

function createBurnReport(date: string) {
  const createdAt = `${date}T18:00:00.000Z`;
  return { id: 'burn', planId: null, date, redness: 2, evenness: null, tanLevel: null, createdAt };
}

async function runSteps(steps: Step[], page: Page, controls: DevControls) {
  await controls.setClockRate(0);
  for (const step of steps) {
    if (typeof step === 'number') await controls.advanceTime(step * MINUTE_MS);
    else if (typeof step === 'function') await step(controls);
    else await page.getByRole('button', { name: step, exact: true }).click();
    await controls.waitForIdle();
  }
  // The ring takes a second to catch up with a jump of the clock.
  if (steps.length > 0) await page.waitForTimeout(500);
}

function createScenario(name: string, steps: Step[], options: LaunchOptions = {}): Scenario {
  return {
    name: `session-${name}`,
    route: '/session',
    options: { ...SUBSCRIBER, ...options },
    prepare: (page, controls) => runSteps(steps, page, controls),
  };
}

export const scenarios: Scenario[] = [
  createScenario('start-plan', []),
  createScenario('start-cut', [], { records: { exposureLog: [MORNING_WALK] } }),
  createScenario('start-notifications-denied', [], {
    history: {},
    permissions: { notifications: 'denied' },
  }),
  createScenario('start-inexact-alarms', [], { areExactAlarmsAllowed: false }),
  createScenario('start-stronger-location', [], {
    now: '2027-06-15T14:30:00.000Z',
    history: {},
    records: { settings: CANCUN_SETTINGS },
  }),
  createScenario('ask-skin-type', [], { history: undefined }),
  createScenario('ask-redness', [], {
    history: {},
    records: { skinReport: [createBurnReport('2027-06-12')] },
  }),
  createScenario('ask-location', [
    (controls) => controls.setLocation('denied'),
    (controls) => controls.restartApp({ records: { settings: CANCUN_SETTINGS } }),
    (controls) => controls.openRoute('/session'),
  ]),
  createScenario('loading', [], { history: {}, apiFaults: { '/forecast': 'noResponse' } }),
  createScenario('no-uv-data', [], { history: {}, isOffline: true }),
  createScenario('refused-night', [], { now: '2027-06-15T22:00:00.000Z' }),
  createScenario('refused-extreme', [], { now: '2027-06-15T17:45:00.000Z', location: 'cancun' }),
  createScenario('refused-burn', [], { records: { skinReport: [createBurnReport('2027-06-14')] } }),
  createScenario('refused-limit', [], {
    records: { exposureLog: [{ ...MORNING_WALK, countedDose: 240 }] },
  }),
  createScenario('running-spf', ['Start session', 0.4]),
  createScenario('running-front', [...START, 9.3]),
  createScenario('running-back', [...START, 26.2]),
  createScenario('running-paused', [...START, 9.3, 'Pause']),
  createScenario('running-swim', [...START, 9.3, 'Swim', 2]),
  createScenario('running-swim-limit', [...START, 9.3, 'Swim', 50]),
  createScenario('running-after-swim', [...START, 9.3, 'Swim', 3, 'Back in the shade']),
  createScenario('running-after-swim-limit', [...START, 9.3, 'Swim', 50, 'Back in the shade']),
  createScenario('running-cut', [
    ...START,
    9.3,
    'Swim',
    20,
    'Back in the shade',
    'I’ve reapplied',
    'Resume',
  ]),
  createScenario('running-notifications-denied', [...START, 9.3], {
    permissions: { notifications: 'denied' },
  }),
  createScenario('running-cool-down', [...START, 39.5]),
  createScenario('running-stop', [...START, 9.3, 'Stop']),
  createScenario('summary-complete', [...START, 70]),
  createScenario('summary-stopped', [...START, 9.3, 'Stop', 'Stop session']),
  createScenario('summary-swim', [...START, 9.3, 'Swim', 50, 'Stop', 'Stop session']),
  createScenario('bar-running', [...START, 9.3, 'Back']),
  createScenario('bar-ended', [
    ...START,
    'Back',
    (controls) => controls.lockPhone(),
    125,
    (controls) => controls.unlockPhone(),
  ]),
];
