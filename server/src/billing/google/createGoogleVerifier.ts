import { findProductId } from '../../../../src/schemas/billing';
import { hashRandomValue } from '../../auth/hashing';
import type { ServerClock } from '../../ServerClock';
import type { BillingConfig } from '../config';
import { createInvalidReceiptError, createPendingPurchaseError } from '../errors';
import type { ReceiptVerifier } from '../ReceiptVerifier';
import { createPlayClient, type PlaySubscription } from './playClient';

/** The token becomes a URL path segment, so it holds no separator and is never "." or "..". */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,4095}$/;

/** A cancelled subscription runs until its expiry time. */
const STATES_WITH_ACCESS = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** Hashed because a token can exceed the size of an index entry. */
function getPurchaseId(token: string): string {
  return `google:${hashRandomValue(token)}`;
}

/** A deferred plan change lists both plans; an unpaid one has no expiry time. */
function findCurrentLineItem({ lineItems }: PlaySubscription) {
  return lineItems.toSorted((a, b) => (b.expiryTime ?? 0) - (a.expiryTime ?? 0))[0];
}

export function createGoogleVerifier(config: BillingConfig, clock: ServerClock): ReceiptVerifier {
  const client = createPlayClient(config);

  return {
    async verifyReceipt({ payload: token }) {
      if (!PURCHASE_TOKEN_PATTERN.test(token)) {
        throw createInvalidReceiptError('payload is not a purchase token');
      }
      const requestTimeMs = clock.getTime();
      const subscription = await client.findSubscription(token);
      if (!subscription) throw createInvalidReceiptError('Google Play has no subscription for it');

      const { subscriptionState, acknowledgementState, linkedPurchaseToken } = subscription;
      if (subscriptionState === 'SUBSCRIPTION_STATE_PENDING') throw createPendingPurchaseError();
      if (subscriptionState === 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED') {
        throw createInvalidReceiptError('the purchase was cancelled before payment');
      }
      const lineItem = findCurrentLineItem(subscription);
      const productId = findProductId(lineItem?.productId);
      if (!productId || lineItem?.expiryTime === undefined) {
        throw createInvalidReceiptError(`unknown subscription ${lineItem?.productId}`);
      }

      const hasAccess = STATES_WITH_ACCESS.includes(subscriptionState);
      // Google refunds a purchase that is not acknowledged within three days.
      const needsAcknowledgement =
        hasAccess && acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      return {
        purchaseId: getPurchaseId(token),
        revision: requestTimeMs,
        productId,
        isTrial: Boolean(lineItem.offerPhase?.freeTrial),
        expiresAtMs: hasAccess ? lineItem.expiryTime : Math.min(lineItem.expiryTime, requestTimeMs),
        purchaserId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
        replacedPurchaseId: linkedPurchaseToken ? getPurchaseId(linkedPurchaseToken) : null,
        acknowledge: needsAcknowledgement
          ? () => client.acknowledgeSubscription(lineItem.productId, token)
          : undefined,
      };
    },
  };
}
