import { readdirSync } from 'node:fs';
import { resolve, sep } from 'node:path';

const APP_DIRECTORY = resolve('app');

const keys = readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.tsx'))
  .map((path) => `./${path.replaceAll(sep, '/')}`);

/**
 * What Metro's `require.context` gives for app/. expo-router's testing library has one too, but
 * importing it replaces Reanimated with a mock that lacks functions that the app calls.
 */
export const routeModules = Object.assign(
  (key: string) => jest.requireActual(resolve(APP_DIRECTORY, key)),
  { id: 'app', keys: () => keys, resolve: (key: string) => key },
);
