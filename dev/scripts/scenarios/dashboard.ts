import { HOUR_MS } from '../../../src/engine/time';
import type { Scenario } from '../screenshots/Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'dashboard-subscriber',
    route: '/',
    options: {
      location: 'cancun',
      now: '2027-01-19T15:40:00Z',
      entitlement: 'active',
      history: {},
      hasForecastRun: true,
    },
  },
  {
    name: 'dashboard-cloudy',
    route: '/',
    options: {
      location: 'cancun',
      now: '2027-01-19T17:50:00Z',
      entitlement: 'none',
      history: {},
      hasForecastRun: true,
    },
    // The synthetic run's second day is cloudy.
    prepare: (_page, controls) => controls.advanceTime(24 * HOUR_MS),
  },
  {
    name: 'dashboard-shade-advice',
    route: '/',
    options: {
      location: 'sydney',
      now: '2027-03-10T02:00:00Z',
      entitlement: 'none',
      history: { skinType: 1 },
    },
  },
  { name: 'dashboard-free', route: '/', options: { now: '2027-06-15T11:30:00Z' } },
  {
    name: 'dashboard-caution',
    route: '/',
    options: {
      location: 'sydney',
      now: '2027-03-10T02:00:00Z',
      locale: { uses24HourClock: false, temperatureUnit: 'fahrenheit' },
    },
  },
  {
    name: 'dashboard-extreme',
    route: '/',
    options: { location: 'quito', now: '2027-03-20T17:20:00Z' },
  },
  { name: 'dashboard-night', route: '/', options: { now: '2027-06-15T22:30:00Z' } },
  {
    name: 'dashboard-polar-day',
    route: '/',
    options: { location: 'tromso', now: '2027-06-21T14:00:00Z' },
  },
  {
    name: 'dashboard-polar-night',
    route: '/',
    options: { location: 'tromso', now: '2027-12-21T11:00:00Z' },
  },
  {
    name: 'dashboard-stale',
    route: '/',
    async prepare(_page, controls) {
      await controls.setOffline(true);
      await controls.advanceTime(4 * HOUR_MS);
    },
  },
  { name: 'dashboard-loading', route: '/', options: { apiFaults: { '/forecast': 'noResponse' } } },
  {
    name: 'dashboard-error',
    route: '/',
    options: { apiFaults: { '/forecast': { status: 500, code: 'internal_error' } } },
  },
  { name: 'dashboard-offline', route: '/', options: { isOffline: true } },
  { name: 'dashboard-denied', route: '/', options: { location: 'denied' } },
  { name: 'dashboard-unknown-link', route: '/unknown' },
];
