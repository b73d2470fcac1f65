import type { Page } from 'playwright-core';

import type { Scenario } from '../screenshots/Scenario';

const PAGE_SCROLL_DURATION_MS = 600;

async function advancePages(page: Page, pageCount: number) {
  for (let index = 0; index < pageCount; index++) {
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.waitForTimeout(PAGE_SCROLL_DURATION_MS);
  }
}

export const scenarios: Scenario[] = [
  ...['uv', 'selfie', 'timer', 'location'].map((pageName, pageIndex): Scenario => ({
    name: `onboarding-${pageIndex + 1}-${pageName}`,
    route: '/',
    options: { isOnboarded: false },
    prepare: (page) => advancePages(page, pageIndex),
  })),
  {
    name: 'onboarding-denied',
    route: '/',
    options: { isOnboarded: false, location: 'denied' },
    async prepare(page) {
      await page.getByRole('button', { name: 'Skip' }).click();
      await page.getByRole('button', { name: 'Use my location' }).click();
      await page.getByRole('textbox').fill('bali');
    },
  },
];
