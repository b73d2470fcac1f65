import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { definePathSetting } from '../../definePathSetting';

export const APPLE_ISSUER = 'https://appleid.apple.com';

function readSigningKey(path: string) {
  const key = createPrivateKey(readFileSync(path));
  if (key.asymmetricKeyDetails?.namedCurve === 'prime256v1') return key;
  throw new Error(`${path} must hold a P-256 key`);
}

/** The environment variables of Sign in with Apple. Parsing reads the key file. */
export const appleSignInConfigShape = {
  /** Apple's `client_id` for a native app. */
  APP_STORE_BUNDLE_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_KEY_FILE: definePathSetting('a Sign in with Apple key (.p8)', readSigningKey),
  APPLE_SIGN_IN_URL: z.url({ protocol: /^https?$/ }).default(APPLE_ISSUER),
};

export type AppleSignInConfig = z.infer<z.ZodObject<typeof appleSignInConfigShape>>;
