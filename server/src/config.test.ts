import { readFileSync } from 'node:fs';

import { afterAll, beforeAll, expect, it } from 'vitest';

import {
  startProductionServices,
  type ProductionServices,
} from '../../test/helpers/startProductionServices';
import { parseConfig } from './config';

let services: ProductionServices;

beforeAll(async () => {
  services = await startProductionServices();
});
afterAll(() => services.close());

const parseWith = (settings: Record<string, string>) =>
  parseConfig({ ...services.environment, ...settings });

it('trusts no proxy by default', () => {
  expect(parseWith({}).TRUSTED_PROXIES).toBeUndefined();
});

it('splits the list of trusted proxies', () => {
  const config = parseWith({ TRUSTED_PROXIES: '10.0.0.0/8, ::1,loopback' });
  expect(config.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1', 'loopback']);
});

it('names each missing or blank setting', () => {
  expect(() => parseWith({ SMTP_URL: '', APP_STORE_APP_ID: '  ' })).toThrow(
    new Error('Invalid configuration:\n  SMTP_URL is missing\n  APP_STORE_APP_ID is missing'),
  );
});

it.each([
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', 'true'],
  ['DATABASE_URL', 'mysql://localhost/sunpace'],
  ['SMTP_URL', 'localhost:25'],
  ['MAIL_FROM', 'Sunpace'],
  ['AUTH_SECRET', 'short'],
  ['APPLE_SIGN_IN_KEY_FILE', 'package.json'],
])('names %s when it is %j', (name, value) => {
  expect(() => parseWith({ [name]: value })).toThrow(`  ${name}: `);
});

it('has every setting listed in .env.example', () => {
  const example = readFileSync('server/.env.example', 'utf8');
  const names = Object.keys(parseWith({ TRUSTED_PROXIES: 'loopback' }));
  expect(names.filter((name) => !example.includes(`${name}=`))).toEqual([]);
});
