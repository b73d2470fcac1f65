import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

const textSchema = z.string().trim().min(1);
const urlSchema = z.url({ protocol: /^https?$/ });

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: urlSchema,
});

/** A setting that holds a path and parses to the result of `readContent(path)`. */
function definePathSetting<Content>(description: string, readContent: (path: string) => Content) {
  return textSchema.transform((path, context) => {
    try {
      return readContent(path);
    } catch {
      context.addIssue(`must be the path of ${description}; received ${path}`);
      return z.NEVER;
    }
  });
}

/** The environment variables of both stores. Parsing reads and checks the files that they name. */
export const billingConfigShape = {
  APP_STORE_BUNDLE_ID: textSchema,
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: textSchema,
  APP_STORE_KEY_ID: textSchema,
  APP_STORE_KEY_FILE: definePathSetting('an In-App Purchase key (.p8)', (path) =>
    createPrivateKey(readFileSync(path)).export({ type: 'pkcs8', format: 'pem' }).toString(),
  ),
  APP_STORE_ROOT_CERTIFICATE_FILES: definePathSetting(
    'each Apple root certificate, separated by commas',
    (paths) => paths.split(',').map((path) => new X509Certificate(readFileSync(path.trim())).raw),
  ),
  APP_STORE_API_URL: urlSchema.default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_API_URL: urlSchema.default('https://api.storekit-sandbox.apple.com'),
  GOOGLE_PLAY_PACKAGE_NAME: textSchema,
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: definePathSetting('a service account key (.json)', (path) =>
    serviceAccountSchema.parse(JSON.parse(readFileSync(path, 'utf8'))),
  ),
  GOOGLE_PLAY_API_URL: urlSchema.default('https://androidpublisher.googleapis.com'),
};

export type BillingConfig = z.infer<z.ZodObject<typeof billingConfigShape>>;
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;
