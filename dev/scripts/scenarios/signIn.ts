import type { Page } from 'playwright-core';

import type { Scenario } from '../screenshots/Scenario';

const route = '/sign-in';

async function requestCode(page: Page, email = 'ana@example.com') {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

const enterCode = (code: string) => async (page: Page) => {
  await requestCode(page);
  await page.getByLabel('6-digit code').fill(code);
};

export const scenarios: Scenario[] = [
  { name: 'sign-in-email', route },
  { name: 'sign-in-bad-address', route, prepare: (page) => requestCode(page, 'ana@example') },
  {
    name: 'sign-in-offline',
    route,
    options: { isOffline: true },
    prepare: (page) => requestCode(page),
  },
  { name: 'sign-in-code', route, prepare: enterCode('482') },
  {
    name: 'sign-in-code-invalid',
    route,
    options: { apiFaults: { '/auth/code/verify': { status: 401, code: 'code_invalid' } } },
    prepare: enterCode('482913'),
  },
  {
    name: 'sign-in-expired',
    route: '/',
    options: {
      entitlement: 'active',
      apiFaults: { '/sync': { status: 401, code: 'unauthorized' } },
    },
    prepare: (page) => page.getByRole('button', { name: 'Sign in' }).click(),
  },
];
