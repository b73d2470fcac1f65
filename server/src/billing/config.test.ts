import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';

import { startStores } from '../../../test/helpers/stores/startStores';
import { billingConfigShape } from './config';

const stores = await startStores();
afterAll(stores.close);

test.each([
  ['APP_STORE_KEY_FILE', 'missing.p8'],
  ['APP_STORE_KEY_FILE', stores.environment.APP_STORE_ROOT_CERTIFICATE_FILES],
  ['APP_STORE_ROOT_CERTIFICATE_FILES', stores.environment.APP_STORE_KEY_FILE],
  ['GOOGLE_PLAY_SERVICE_ACCOUNT_FILE', stores.environment.APP_STORE_KEY_FILE],
])('%s is named when its file is missing or of another kind', (name, path) => {
  const { error } = z.object(billingConfigShape).safeParse({ ...stores.environment, [name]: path });
  expect(error?.issues).toMatchObject([{ path: [name], message: expect.stringContaining(path) }]);
});
