import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

export const APPLE_ISSUER = 'https://appleid.apple.com';

const keyFileSchema = z.string().transform((path, context) => {
  try {
    const key = createPrivateKey(readFileSync(path));
    if (key.asymmetricKeyDetails?.namedCurve === 'prime256v1') return key;
  } catch {
    // An unreadable file is reported like a key of the wrong type.
  }
  context.addIssue(`must be the path of a Sign in with Apple key (.p8); received ${path}`);
  return z.NEVER;
});

/** The environment variables of Sign in with Apple. Parsing reads the key file. */
export const appleSignInConfigShape = {
  /** Apple's `client_id` for a native app. */
  APP_STORE_BUNDLE_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_KEY_FILE: keyFileSchema,
  APPLE_SIGN_IN_URL: z.url({ protocol: /^https?$/ }).default(APPLE_ISSUER),
};

export type AppleSignInConfig = z.infer<z.ZodObject<typeof appleSignInConfigShape>>;
