import { z } from 'zod';

import type { BillingConfig } from '../config';
import { StoreResponseError } from '../errors';
import { fetchFromStore } from '../fetchFromStore';
import { createAccessTokenProvider } from './accessToken';

/** Google's answers to a malformed or foreign token, an unknown one, and one long expired. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

/** The fields in use of the Play Developer API's `SubscriptionPurchaseV2`. */
const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().nullish(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .nullish(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime().transform(Date.parse).optional(),
      offerPhase: z.object({ freeTrial: z.object({}).nullish() }).nullish(),
    }),
  ),
});

export type PlaySubscription = z.infer<typeof subscriptionSchema>;

export function createPlayClient(config: BillingConfig) {
  const getAccessToken = createAccessTokenProvider(config.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE);
  const purchasesUrl = new URL(
    `/androidpublisher/v3/applications/${config.GOOGLE_PLAY_PACKAGE_NAME}/purchases`,
    config.GOOGLE_PLAY_API_URL,
  );

  async function sendRequest(method: 'GET' | 'POST', path: string) {
    const headers = { authorization: `Bearer ${await getAccessToken()}` };
    return fetchFromStore(`${purchasesUrl}/${path}`, { method, headers });
  }

  return {
    /** Null when Google knows no such purchase of this app. */
    async findSubscription(token: string): Promise<PlaySubscription | null> {
      const response = await sendRequest('GET', `subscriptionsv2/tokens/${token}`);
      if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return null;
      if (!response.ok) throw new StoreResponseError('google.subscriptionsv2', response.status);
      return subscriptionSchema.parse(await response.json());
    },

    async acknowledgeSubscription(storeProductId: string, token: string): Promise<void> {
      const path = `subscriptions/${storeProductId}/tokens/${token}:acknowledge`;
      const response = await sendRequest('POST', path);
      if (!response.ok) throw new StoreResponseError('google.acknowledge', response.status);
    },
  };
}
