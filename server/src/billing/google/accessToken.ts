import { SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { MINUTE_MS, SECOND_MS } from '../../../../src/engine/time';
import type { ServiceAccount } from '../config';
import { StoreResponseError } from '../errors';
import { fetchFromStore } from '../fetchFromStore';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const EXPIRY_MARGIN_MS = MINUTE_MS;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

async function requestAccessToken(serviceAccount: ServiceAccount) {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(serviceAccount.client_email)
    .setAudience(serviceAccount.token_uri)
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(serviceAccount.private_key);
  const response = await fetchFromStore(serviceAccount.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  if (!response.ok) throw new StoreResponseError('google.token', response.status);
  return tokenResponseSchema.parse(await response.json());
}

/** Returns a getter that shares one OAuth access token until shortly before it expires. */
export function createAccessTokenProvider(serviceAccount: ServiceAccount): () => Promise<string> {
  const cache = new LRUCache<string, string>({
    max: 1,
    async fetchMethod(_scope, _staleToken, { options }) {
      const token = await requestAccessToken(serviceAccount);
      options.ttl = Math.max(1, token.expires_in * SECOND_MS - EXPIRY_MARGIN_MS);
      return token.access_token;
    },
  });
  return () => cache.forceFetch(SCOPE);
}
