import type { Entitlement, ProductId } from '../../schemas/billing';
import { isConnectionError } from '../../services/api/ApiRequestError';
import { ignoreError } from '../createTaskQueue';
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

function isOtherAccountError(error: unknown): boolean {
  return isReceiptRefusal(error) && error.status === 409;
}

/** Neither method rejects. */
export function createPurchases(
  { services, account }: EntitlementDependencies,
  verifier: EntitlementVerifier,
) {
  const { billing, connectivity } = services;

  async function purchaseProduct(productId: ProductId): Promise<PurchaseOutcome> {
    const { user, token } = account.store.getState();
    if (user === null || token === null) return 'needsSignIn';
    if (!connectivity.isOnline()) return 'needsConnection';

    const result = await billing.purchaseProduct(productId, user.id).catch(ignoreError);
    if (result?.status !== 'purchased') return result?.status ?? 'failed';
    try {
      return (await verifier.verifyReceipt(result.receipt))?.active ? 'purchased' : 'failed';
    } catch (error) {
      if (isOtherAccountError(error)) return 'otherAccount';
      return isReceiptRefusal(error) ? 'failed' : 'unverified';
    }
  }

  async function restorePurchases(): Promise<PurchaseOutcome> {
    if (account.store.getState().token === null) return 'needsSignIn';
    if (!connectivity.isOnline()) return 'needsConnection';
    try {
      const receipt = await billing.restorePurchases();
      const entitlement = await (receipt
        ? verifier.verifyReceipt(receipt)
        : verifier.requestEntitlement(null));
      return entitlement?.active ? 'purchased' : 'nothingToRestore';
    } catch (error) {
      if (account.store.getState().token === null) return 'needsSignIn';
      if (isOtherAccountError(error)) return 'otherAccount';
      return isConnectionError(error) ? 'needsConnection' : 'failed';
    }
  }

  return { purchaseProduct, restorePurchases };
}
