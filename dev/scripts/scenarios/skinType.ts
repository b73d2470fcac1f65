import type { Page } from 'playwright-core';

import type { Scenario } from '../screenshots/Scenario';

const route = '/skin-type';
const pickType = (type: number) => (page: Page) =>
  page.getByRole('radio', { name: `Type ${type},` }).click();

export const scenarios: Scenario[] = [
  { name: 'skin-type-start', route },
  {
    name: 'skin-type-darker',
    route,
    options: { entitlement: 'active', history: {} },
    prepare: pickType(4),
  },
  {
    name: 'skin-type-shade',
    route,
    options: { location: 'quito', now: '2027-03-20T17:20:00Z' },
    prepare: pickType(1),
  },
];
