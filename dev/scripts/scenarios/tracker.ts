import {
  buildExposureLog,
  buildRednessReport,
  buildSessionLog,
} from '../../../test/helpers/buildHistoryRecords';
import type { ApiFault } from '../../client/apiMonitor';
import { DEFAULT_EMAIL, type LaunchOptions } from '../../client/launchOptions';
import { FULL_HISTORY } from '../../client/sampleHistory';
import type { Scenario } from '../screenshots/Scenario';

const route = '/tracker';
const options: LaunchOptions = {
  now: '2027-06-18T07:00:00Z',
  entitlement: 'active',
  history: FULL_HISTORY,
};
const selectThursday: Scenario['prepare'] = (page) =>
  page.getByRole('button', { name: /^Thursday 17 June/ }).click();

/** Signs in from the empty Tracker, so that the account's first sync fails with `fault`. */
export function signInWithSyncFault(fault: ApiFault): NonNullable<Scenario['prepare']> {
  return async (page, controls) => {
    await controls.setApiFault('/sync', fault);
    await page.getByRole('button', { name: 'Sign in to see my history' }).click();
    await page.getByLabel('Email address').fill(DEFAULT_EMAIL);
    await page.getByRole('button', { name: 'Send code' }).click();
    const codeField = page.getByLabel('6-digit code');
    await codeField.waitFor();
    const [message] = await controls.getMail();
    await codeField.fill(message?.subject.slice(0, 6) ?? '');
  };
}

export const scenarios: Scenario[] = [
  { name: 'tracker-day', route, options, prepare: selectThursday },
  {
    name: 'tracker-rest',
    route,
    options: {
      ...options,
      history: { ...FULL_HISTORY, hasPhotos: false },
      records: {
        skinReport: [buildRednessReport('2027-06-17', 2, '18:00')],
        exposureLog: [buildExposureLog('2027-06-17', 60)],
        sessionLog: [
          buildSessionLog('2027-06-17', {
            frontSec: 250,
            backSec: 0,
            spfApplied: false,
            completed: false,
            isDone: false,
          }),
        ],
      },
    },
    prepare: selectThursday,
  },
  {
    name: 'tracker-earlier-week',
    route,
    options,
    prepare: (page) => page.getByRole('button', { name: 'Previous week' }).click(),
  },
  {
    name: 'tracker-delete',
    route,
    options,
    async prepare(page, controls) {
      await selectThursday(page, controls);
      await page.getByRole('button', { name: /^Delete check-in/ }).click();
    },
  },
  { name: 'tracker-empty', route },
  { name: 'tracker-today', route, options },
  { name: 'tracker-loading', route, prepare: signInWithSyncFault('noResponse') },
  { name: 'tracker-offline', route, prepare: signInWithSyncFault('networkError') },
];
