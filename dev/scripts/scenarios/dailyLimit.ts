import type { LaunchOptions } from '../../client/launchOptions';
import type { Scenario } from '../screenshots/Scenario';

const WITH_SKIN_TYPE: LaunchOptions = { entitlement: 'none', history: {} };
const LONG_WALK = {
  id: 'walk',
  date: '2027-06-15',
  utcOffsetMinutes: 60,
  startedAt: '2027-06-15T10:00:00.000Z',
  durationMinutes: 45,
  countedDose: 320,
};

export const scenarios: Scenario[] = [
  {
    name: 'daily-limit-reached',
    route: '/',
    options: {
      ...WITH_SKIN_TYPE,
      now: '2027-06-15T11:30:00Z',
      records: { exposureLog: [LONG_WALK] },
    },
  },
  {
    name: 'daily-limit-before-sunrise',
    route: '/',
    options: { ...WITH_SKIN_TYPE, now: '2027-06-15T03:00:00Z' },
  },
];
