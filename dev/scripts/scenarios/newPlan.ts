import type { Page } from 'playwright-core';

import type { LaunchOptions } from '../../client/launchOptions';
import type { Scenario } from '../screenshots/Scenario';

const ROUTE = '/new-plan';
const SUBSCRIBER: LaunchOptions = {
  location: 'cancun',
  now: '2027-01-19T13:40:00Z',
  entitlement: 'active',
  history: {},
};

function openReview(page: Page) {
  return page.getByRole('button', { name: 'See my days' }).click();
}

export const scenarios: Scenario[] = [
  { name: 'new-plan-form', route: ROUTE, options: { ...SUBSCRIBER, hasForecastRun: true } },
  { name: 'new-plan-no-profile', route: ROUTE, options: { entitlement: 'active' } },
  {
    name: 'new-plan-darkest',
    route: ROUTE,
    options: {
      ...SUBSCRIBER,
      history: { plans: [{ days: 3, elapsedDays: 3, tanLevel: 9, targetShade: 10 }] },
    },
  },
  { name: 'new-plan-no-location', route: ROUTE, options: { ...SUBSCRIBER, location: 'denied' } },
  {
    name: 'new-plan-loading',
    route: ROUTE,
    options: { ...SUBSCRIBER, apiFaults: { '/forecast': 'noResponse' } },
  },
  {
    name: 'new-plan-forecast-error',
    route: ROUTE,
    options: { ...SUBSCRIBER, apiFaults: { '/forecast': { status: 500, code: 'internal_error' } } },
    prepare: (page) => page.getByRole('button', { name: 'Try again' }).waitFor(),
  },
  {
    name: 'new-plan-offline',
    route: ROUTE,
    options: SUBSCRIBER,
    async prepare(page, controls) {
      await controls.setOffline(true);
      await openReview(page);
    },
  },
  {
    name: 'new-plan-destination',
    route: ROUTE,
    options: SUBSCRIBER,
    prepare: (page) => page.getByRole('button', { name: /Change destination/ }).click(),
  },
  {
    name: 'new-plan-review',
    route: ROUTE,
    options: { ...SUBSCRIBER, hasForecastRun: true },
    prepare: openReview,
  },
  {
    name: 'new-plan-all-rest',
    route: ROUTE,
    options: { ...SUBSCRIBER, location: 'london' },
    prepare: openReview,
  },
  {
    name: 'new-plan-replace',
    route: ROUTE,
    options: { ...SUBSCRIBER, history: { plans: [{ elapsedDays: 1 }] } },
    async prepare(page) {
      await openReview(page);
      await page.getByRole('button', { name: 'Start plan' }).click();
    },
  },
];
