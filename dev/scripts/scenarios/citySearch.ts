import type { Page } from 'playwright-core';

import type { Scenario } from '../screenshots/Scenario';

const route = '/city-search';
const typeQuery = (query: string) => (page: Page) => page.getByRole('textbox').fill(query);

export const scenarios: Scenario[] = [
  {
    name: 'city-search-start',
    route,
    options: { entitlement: 'active', history: { plans: [{ elapsedDays: 2 }] } },
  },
  {
    name: 'city-search-loading',
    route,
    options: { apiFaults: { '/cities': 'noResponse' } },
    prepare: typeQuery('paris'),
  },
  { name: 'city-search-results', route, prepare: typeQuery('paris') },
  { name: 'city-search-empty', route, prepare: typeQuery('qqxxzz') },
  { name: 'city-search-offline', route, options: { isOffline: true }, prepare: typeQuery('paris') },
  { name: 'city-search-denied', route, options: { location: 'denied' } },
];
