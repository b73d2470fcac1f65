import type { Page } from 'playwright-core';

import type { LaunchOptions } from '../../client/launchOptions';
import type { Scenario } from '../screenshots/Scenario';

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).click();
const confirmAge = (page: Page) => pressButton(page, 'I’m 18 or older');

async function openCamera(page: Page) {
  await confirmAge(page);
  await pressButton(page, 'Open camera');
}

const takePhoto = (expectedText: string) => async (page: Page) => {
  await openCamera(page);
  await pressButton(page, 'Take photo');
  await page.getByText(expectedText).first().waitFor();
};

function createScenario(
  state: string,
  prepare?: Scenario['prepare'],
  options?: LaunchOptions,
): Scenario {
  return {
    name: `skin-analysis-${state}`,
    route: '/skin-analysis',
    options: { entitlement: 'active', ...options },
    prepare,
  };
}

export const scenarios: Scenario[] = [
  createScenario('adult-confirmation'),
  createScenario('tips', confirmAge),
  createScenario('camera', openCamera),
  createScenario('camera-denied', openCamera, { permissions: { camera: 'denied' } }),
  createScenario('camera-failed', async (page, controls) => {
    await controls.setCameraFault('start');
    await openCamera(page);
  }),
  createScenario('capture-failed', async (page, controls) => {
    await controls.setCameraFault('capture');
    await takePhoto('couldn’t take the photo')(page);
  }),
  createScenario('analysing', takePhoto('Reading your skin'), {
    apiFaults: { '/skin/analyze': 'noResponse' },
  }),
  createScenario('result', takePhoto('Undertone')),
  createScenario('result-darker', async (page) => {
    await takePhoto('Undertone')(page);
    await page.getByRole('slider').dragTo(page.getByText('Darker (III)'));
    // A mouse drag also selects the labels that it crosses.
    await page.evaluate(() => getSelection()?.removeAllRanges());
    await page.getByText('A darker type lengthens').waitFor();
  }),
  createScenario('no-face', takePhoto('No face found'), { photo: 'no-face' }),
  createScenario('too-dark', takePhoto('The photo is too dark'), { photo: 'too-dark' }),
  createScenario('offline', takePhoto('The photo wasn’t kept'), { isOffline: true }),
  createScenario('subscription-ended', takePhoto('has ended'), {
    apiFaults: { '/skin/analyze': { status: 402, code: 'entitlement_required' } },
  }),
  createScenario(
    'result-shade',
    async (page) => {
      await page.route('**/skin/analyze', async (route) =>
        route.fulfill({
          response: await route.fetch(),
          status: 200,
          json: { fitzpatrick: 1, undertone: 'cool', tanLevel: 0 },
        }),
      );
      await takePhoto('Stay in the shade for now')(page);
    },
    { location: 'quito', now: '2027-03-20T17:20:00Z' },
  ),
];
