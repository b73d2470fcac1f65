import type { Entitlement, ProductId } from '../../schemas/billing';
import { ApiRequestError, isConnectionError } from '../../services/api/ApiRequestError';
import {
  isReceiptRefusal,
  type EntitlementDependencies,
  type EntitlementVerifier,
} from './createEntitlementVerifier';

export type PurchaseOutcome =
  /** The account is entitled, by a new purchase or a restored one. */
  | 'purchased'
  /** The store waits for approval or payment. The entitlement arrives by itself afterwards. */
  | 'pending'
  | 'cancelled'
  | 'failed'
  | 'nothingToRestore'
  /** The store account's subscription belongs to another Sunpace account. */
  | 'otherAccount'
  | 'needsConnection'
  | 'needsSignIn'
  /** The store took the payment and the server has not confirmed it. Verification is retried. */
  | 'unverified';

export function isEntitlementActive(entitlement: Entitlement | null, nowMs: number): boolean {
  return entitlement !== null && entitlement.active && nowMs < Date.parse(entitlement.expiresAt);
}

const OUTCOMES_BY_ERROR_CODE: Record<string, PurchaseOutcome> = {
  purchase_belongs_to_another_account: 'otherAccount',
  purchase_pending: 'pending',
  unauthorized: 'needsSignIn',
  account_deleted: 'needsSignIn',
};

function getErrorOutcome(error: unknown): PurchaseOutcome {
  if (isConnectionError(error)) return 'needsConnection';
  const code = error instanceof ApiRequestError ? error.code : null;
  return OUTCOMES_BY_ERROR_CODE[code ?? ''] ?? 'failed';
}

/** Neither method rejects. */
export function createPurchases(
  { services: { billing, connectivity }, account }: EntitlementDependencies,
  verifier: EntitlementVerifier,
) {
  function runStoreAction(action: (userId: string) => Promise<PurchaseOutcome>) {
    const { user, token } = account.store.getState();
    if (user === null || token === null) return Promise.resolve<PurchaseOutcome>('needsSignIn');
    if (!connectivity.isOnline()) return Promise.resolve<PurchaseOutcome>('needsConnection');
    return action(user.id).catch(getErrorOutcome);
  }

  return {
    purchaseProduct: (productId: ProductId) =>
      runStoreAction(async (userId) => {
        // Nobody pays while the server is unreachable, or for an account that already subscribes.
        if ((await verifier.requestEntitlement(null))?.active) return 'purchased';

        const result = await billing.purchaseProduct(productId, userId);
        if (result.status !== 'purchased') return result.status;
        try {
          return (await verifier.verifyReceipt(result.receipt))?.active ? 'purchased' : 'failed';
        } catch (error) {
          const outcome = getErrorOutcome(error);
          return isReceiptRefusal(error) || outcome === 'pending' ? outcome : 'unverified';
        }
      }),

    restorePurchases: () =>
      runStoreAction(async () => {
        const receipt = await billing.restorePurchases();
        const entitlement = await (receipt
          ? verifier.verifyReceipt(receipt)
          : verifier.requestEntitlement(null));
        return entitlement?.active ? 'purchased' : 'nothingToRestore';
      }),
  };
}
