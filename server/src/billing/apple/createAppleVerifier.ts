import {
  APIException,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';

import { findProductId } from '../../../../src/schemas/billing';
import type { ServerClock } from '../../ServerClock';
import type { BillingConfig } from '../config';
import { createInvalidReceiptError, StoreResponseError } from '../errors';
import type { ReceiptVerifier } from '../ReceiptVerifier';
import { AppStoreClient } from './AppStoreClient';

/**
 * A receipt only names a subscription; its state always comes from the App Store Server API. An
 * OCSP lookup would add a second dependency, and would refuse stored receipts once their signing
 * certificate expires.
 */
const ENABLE_ONLINE_CHECKS = false;

/** The library skips signature checks in its other environments, so they are never used. */
type SignedEnvironment = Environment.PRODUCTION | Environment.SANDBOX;

function connectEnvironment(config: BillingConfig, name: SignedEnvironment, apiUrl: string) {
  const verifier = new SignedDataVerifier(
    config.APP_STORE_ROOT_CERTIFICATE_FILES,
    ENABLE_ONLINE_CHECKS,
    name,
    config.APP_STORE_BUNDLE_ID,
    config.APP_STORE_APP_ID,
  );
  return { name, verifier, client: new AppStoreClient(config, name, apiUrl) };
}

type AppStoreEnvironment = ReturnType<typeof connectEnvironment>;

/** Checks the signature, certificate chain and bundle id of `signedTransaction`. */
async function identifySubscription(
  environments: AppStoreEnvironment[],
  signedTransaction: string,
) {
  for (const environment of environments) {
    try {
      const { originalTransactionId } =
        await environment.verifier.verifyAndDecodeTransaction(signedTransaction);
      if (originalTransactionId) return { environment, originalTransactionId };
    } catch (error) {
      if (!(error instanceof VerificationException)) throw error;
      if (error.status !== VerificationStatus.INVALID_ENVIRONMENT) {
        throw createInvalidReceiptError(`verification gave ${VerificationStatus[error.status]}`);
      }
    }
  }
  throw createInvalidReceiptError('it is not a Production or Sandbox transaction');
}

async function fetchSubscription(
  { client, verifier }: AppStoreEnvironment,
  originalTransactionId: string,
) {
  const { data: groups = [] } = await client
    .getAllSubscriptionStatuses(originalTransactionId)
    .catch((error: unknown) => {
      if (!(error instanceof APIException)) throw error;
      if (error.httpStatusCode === 404) return { data: [] };
      throw new StoreResponseError('apple.subscriptions', error.httpStatusCode);
    });
  const latest = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find((item) => item.originalTransactionId === originalTransactionId);
  if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) {
    throw createInvalidReceiptError('the App Store has no subscription for it');
  }

  const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
  const isInGracePeriod = latest.status === Status.BILLING_GRACE_PERIOD;
  const accessEndMs = isInGracePeriod
    ? (await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo)).gracePeriodExpiresDate
    : (transaction.revocationDate ?? transaction.expiresDate);
  return {
    transaction,
    accessEndMs,
    hasAccess: isInGracePeriod || latest.status === Status.ACTIVE,
  };
}

export function createAppleVerifier(config: BillingConfig, clock: ServerClock): ReceiptVerifier {
  // App Review and TestFlight buy in the sandbox with the production build.
  const environments = [
    connectEnvironment(config, Environment.PRODUCTION, config.APP_STORE_API_URL),
    connectEnvironment(config, Environment.SANDBOX, config.APP_STORE_SANDBOX_API_URL),
  ];

  return {
    async verifyReceipt({ payload }) {
      const { environment, originalTransactionId } = await identifySubscription(
        environments,
        payload,
      );
      const requestTimeMs = clock.getTime();
      const { transaction, accessEndMs, hasAccess } = await fetchSubscription(
        environment,
        originalTransactionId,
      );
      const productId = findProductId(transaction.productId);
      if (!productId || accessEndMs === undefined) {
        throw createInvalidReceiptError(`unknown subscription ${transaction.productId}`);
      }
      return {
        purchaseId: `apple:${environment.name}:${originalTransactionId}`,
        revision: requestTimeMs,
        productId,
        isTrial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
        expiresAtMs: hasAccess ? accessEndMs : Math.min(accessEndMs, requestTimeMs),
        purchaserId: transaction.appAccountToken ?? null,
        replacedPurchaseId: null,
      };
    },
  };
}
