import { randomUUID, type KeyObject } from 'node:crypto';

import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import { jwtVerify } from 'jose';

import type { ServerClock } from '../../../server/src/ServerClock';
import { DAY_MS, toInstant } from '../../../src/engine/time';
import { STORE_PRODUCT_IDS } from '../../../src/schemas/billing';

export const PACKAGE_NAME = 'app.sunpace';
export const SERVICE_ACCOUNT_EMAIL = 'billing@sunpace.example';

const PURCHASES_PATH = '/androidpublisher/v3/applications/:packageName/purchases';

interface PurchaseOptions {
  packageName?: string;
  productId?: string;
  userId?: string;
  isTrial?: boolean;
  linkedPurchaseToken?: string;
}

interface TokenRoute {
  Params: { packageName: string; token: string; productId?: string };
}

/** A `SubscriptionPurchaseV2` for one week. */
function buildSubscription(options: PurchaseOptions, nowMs: number) {
  const lineItem = {
    productId: options.productId ?? STORE_PRODUCT_IDS.weekly,
    expiryTime: toInstant(nowMs + 7 * DAY_MS) as string | undefined,
    offerPhase: options.isTrial ? { freeTrial: {} } : { basePrice: {} },
  };
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    linkedPurchaseToken: options.linkedPurchaseToken,
    externalAccountIdentifiers: options.userId && { obfuscatedExternalAccountId: options.userId },
    lineItems: [lineItem] as [typeof lineItem, ...(typeof lineItem)[]],
  };
}

/** A loopback stand-in for Google's OAuth token endpoint and the Play Developer API. */
export async function startGooglePlay(serviceAccountKey: KeyObject, clock: ServerClock) {
  const purchases = new Map<
    string,
    { packageName: string; subscription: ReturnType<typeof buildSubscription> }
  >();
  const accessTokens = new Set<string>();
  const state = { isAvailable: true, canAcknowledge: true, acknowledgedTokens: [] as string[] };

  const server = Fastify({ routerOptions: { maxParamLength: 5000 } });
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, new URLSearchParams(String(body))),
  );

  server.post<{ Body: URLSearchParams }>('/token', async ({ body }, reply) => {
    const { payload } = await jwtVerify(body.get('assertion')!, serviceAccountKey, {
      issuer: SERVICE_ACCOUNT_EMAIL,
      audience: `${server.listeningOrigin}/token`,
      maxTokenAge: '1h',
    });
    const isValidGrant =
      body.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    if (!isValidGrant) return reply.code(400).send({ error: 'invalid_grant' });
    const accessToken = randomUUID();
    accessTokens.add(`Bearer ${accessToken}`);
    return { access_token: accessToken, expires_in: 3599, token_type: 'Bearer' };
  });

  async function checkRequest(
    { headers, params }: FastifyRequest<TokenRoute>,
    reply: FastifyReply,
  ) {
    if (!state.isAvailable) return reply.code(503).send();
    if (!accessTokens.has(headers.authorization ?? '')) return reply.code(401).send();
    const purchase = purchases.get(params.token);
    if (!purchase) return reply.code(404).send();
    if (purchase.packageName !== params.packageName) return reply.code(400).send();
  }

  server.get<TokenRoute>(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    { preHandler: checkRequest },
    async ({ params }) => purchases.get(params.token)!.subscription,
  );

  server.post<TokenRoute>(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token(^[^:]+)::acknowledge`,
    { preHandler: checkRequest },
    async ({ params }, reply) => {
      const { subscription } = purchases.get(params.token)!;
      if (!state.canAcknowledge) return reply.code(503).send();
      if (params.productId !== subscription.lineItems[0].productId) return reply.code(400).send();
      subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      state.acknowledgedTokens.push(params.token);
      return reply.code(204).send();
    },
  );

  /** Sells a week's subscription. Changes to the returned `subscription` show in the API. */
  function createPurchase(options: PurchaseOptions = {}) {
    const token = `${randomUUID()}.AO-J1O_${randomUUID()}`;
    const subscription = buildSubscription(options, clock.getTime());
    purchases.set(token, { packageName: options.packageName ?? PACKAGE_NAME, subscription });
    return { subscription, receipt: { store: 'google' as const, payload: token } };
  }

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, state, accessTokens, createPurchase, close: () => server.close() };
}
