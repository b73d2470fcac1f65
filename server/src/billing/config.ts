import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { definePathSetting } from '../definePathSetting';

const urlSchema = z.url({ protocol: /^https?$/ });

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: urlSchema,
});

/** The environment variables of both stores. Parsing reads and checks the files that they name. */
export const billingConfigShape = {
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: definePathSetting('an In-App Purchase key (.p8)', (path) =>
    createPrivateKey(readFileSync(path)).export({ type: 'pkcs8', format: 'pem' }).toString(),
  ),
  APP_STORE_ROOT_CERTIFICATE_FILES: definePathSetting(
    'each Apple root certificate, separated by commas',
    (paths) => paths.split(',').map((path) => new X509Certificate(readFileSync(path.trim())).raw),
  ),
  APP_STORE_API_URL: urlSchema.default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_API_URL: urlSchema.default('https://api.storekit-sandbox.apple.com'),
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: definePathSetting('a service account key (.json)', (path) =>
    serviceAccountSchema.parse(JSON.parse(readFileSync(path, 'utf8'))),
  ),
  GOOGLE_PLAY_API_URL: urlSchema.default('https://androidpublisher.googleapis.com'),
};

export type BillingConfig = z.infer<z.ZodObject<typeof billingConfigShape>>;
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;
