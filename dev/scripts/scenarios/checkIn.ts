import type { Page } from 'playwright-core';

import type { LaunchOptions } from '../../client/launchOptions';
import type { Scenario } from '../screenshots/Scenario';

const route = '/check-in';
const options: LaunchOptions = {
  location: 'cancun',
  now: '2027-01-19T12:45:00Z',
  entitlement: 'active',
  history: { plans: [{ days: 7, elapsedDays: 2 }] },
};

async function openCamera(page: Page, answer = /^No\./) {
  await page.getByRole('radio', { name: answer }).click();
  await page.getByRole('button', { name: 'Take today’s photo' }).click();
}

async function takePhoto(page: Page, expectedText: string, answer?: RegExp) {
  await openCamera(page, answer);
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByText(expectedText).waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'check-in-question', route, options },
  { name: 'check-in-camera', route, options, prepare: (page) => openCamera(page) },
  { name: 'check-in-no-redness', route, options, prepare: (page) => takePhoto(page, 'No redness') },
  {
    name: 'check-in-burned',
    route,
    options: { ...options, photo: 'portrait-burned' },
    prepare: (page) => takePhoto(page, 'Time to rest'),
  },
  {
    name: 'check-in-baseline',
    route,
    options: { ...options, history: { ...options.history, hasPhotos: false } },
    prepare: (page) => takePhoto(page, 'This is your baseline', /^A little pink/),
  },
  {
    name: 'check-in-analysing',
    route,
    options: { ...options, apiFaults: { '/checkins/analyze': 'noResponse' } },
    prepare: (page) => takePhoto(page, 'Checking your skin'),
  },
  {
    name: 'check-in-no-face',
    route,
    options: { ...options, photo: 'no-face' },
    prepare: (page) => takePhoto(page, 'No face found', /^Red or sore/),
  },
  {
    name: 'check-in-offline',
    route,
    options,
    async prepare(page, controls) {
      await controls.setOffline(true);
      await page.getByRole('radio', { name: /^Red or sore/ }).click();
    },
  },
  {
    name: 'check-in-denied',
    route,
    options: { ...options, permissions: { camera: 'denied' } },
    prepare: (page) => openCamera(page),
  },
  { name: 'check-in-no-plan', route, options: { ...options, history: {} } },
  { name: 'report-burn', route: '/report-burn', options },
  {
    name: 'report-burn-result',
    route: '/report-burn',
    options,
    async prepare(page) {
      await page.getByRole('radio', { name: /^Badly burned/ }).click();
      await page.getByRole('button', { name: 'Report the burn' }).click();
    },
  },
];
