import { afterEach, beforeEach, expect, it } from 'vitest';

import { fakeAppleAuthenticator } from '../../../dev/server/fakeAppleAuthenticator';
import { createEmail, createSignInClient } from '../../../test/helpers/createSignInClient';
import { createTestServer, type TestServer } from '../../../test/helpers/createTestServer';
import { dumpDatabase } from '../../../test/helpers/dumpDatabase';
import { runAuthMaintenance } from './maintenance';
import { TOKEN_LIFETIME_MS } from './tokens';

let api: TestServer;

beforeEach(async () => {
  api = await createTestServer();
  await api.signIn({ entitlement: 'none' });
  await createSignInClient(api).requestCode(createEmail());
});
afterEach(() => api.close());

it('keeps rows that have not expired', async () => {
  const expectedRows = await dumpDatabase(api.database);
  await runAuthMaintenance(api.database, fakeAppleAuthenticator, api.clock.getTime());
  expect(await dumpDatabase(api.database)).toEqual(expectedRows);
});

it('deletes expired codes, rate-limit windows and tokens', async () => {
  api.clock.advanceTime(TOKEN_LIFETIME_MS);
  await runAuthMaintenance(api.database, fakeAppleAuthenticator, api.clock.getTime());
  expect(Object.keys(await dumpDatabase(api.database))).toEqual(['users']);
});
