import { entitlementSchema, type Entitlement, type Receipt } from '../../schemas/billing';
import { ApiRequestError } from '../../services/api/ApiRequestError';
import type { ApiClient } from '../../services/api/createApiClient';
import type { Services } from '../../services/Services';
import type { Account } from '../account/createAccount';
import { createRetryTimer } from '../createRetryTimer';
import { createTaskQueue, ignoreError } from '../createTaskQueue';
import type { RecordStore } from '../records/createRecordStore';

export interface EntitlementDependencies {
  services: Services;
  api: ApiClient;
  account: Account;
  records: RecordStore;
}

export type EntitlementVerifier = ReturnType<typeof createEntitlementVerifier>;

/** True if the server judged the receipt itself, so that sending it again cannot succeed. */
export function isReceiptRefusal(error: unknown): error is ApiRequestError {
  if (!(error instanceof ApiRequestError) || error.code === 'invalid_response') return false;
  return error.status === 400 || error.status === 409;
}

/** Keeps the user's stored entitlement equal to the server's. */
export function createEntitlementVerifier(dependencies: EntitlementDependencies) {
  const { services, api, account, records } = dependencies;
  const { billing, clock, connectivity } = services;
  const storedEntitlement = records.createLocalValue('entitlement', entitlementSchema);
  // One request at a time, so that an earlier response never replaces a later one.
  const enqueueTask = createTaskQueue();
  const retryTimer = createRetryTimer(clock, () => void refreshEntitlement());
  const getToken = () => account.store.getState().token;
  const getUserId = () => account.store.getState().user?.id;
  /** A receipt that has not reached the server. After a restart the store reports it again. */
  let pendingReceipt: { receipt: Receipt; userId: string | undefined } | null = null;

  function requestEntitlement(receipt: Receipt | null): Promise<Entitlement | null> {
    const token = getToken();
    return enqueueTask(async () => {
      if (getToken() !== token) throw new Error('the token changed before the request was sent');
      const { entitlement } = await (receipt ? api.verifyReceipt(receipt) : api.getEntitlement());
      if (getToken() === token) await storedEntitlement.setValue(entitlement).catch(ignoreError);
      return entitlement;
    });
  }

  function scheduleRetry() {
    if (getToken() !== null && connectivity.isOnline()) retryTimer.scheduleRetry();
  }

  /** Rejects if the server refuses the receipt or cannot be reached; the latter is retried. */
  async function verifyReceipt(receipt: Receipt): Promise<Entitlement | null> {
    pendingReceipt = { receipt, userId: getUserId() };
    const clearPendingReceipt = () => {
      if (pendingReceipt?.receipt === receipt) pendingReceipt = null;
    };
    // The store reports an unfinished purchase again, so a failure here loses nothing.
    const finishPurchase = () => billing.finishPurchase(receipt).catch(ignoreError);
    try {
      const entitlement = await requestEntitlement(receipt);
      clearPendingReceipt();
      retryTimer.cancelRetry();
      await finishPurchase();
      return entitlement;
    } catch (error) {
      if (isReceiptRefusal(error)) {
        clearPendingReceipt();
        // With a 409 the server has recorded the purchase, for the account that owns it.
        if (error.status === 409) await finishPurchase();
      } else {
        scheduleRetry();
      }
      throw error;
    }
  }

  /** Never rejects. On failure the stored entitlement stays in force and the refresh is retried. */
  async function refreshEntitlement(): Promise<void> {
    const storeReceipt = await billing.getEntitlement().catch(ignoreError);
    if (getToken() === null) return;
    const isPendingForUser = pendingReceipt?.userId === getUserId();
    const receipt = (isPendingForUser ? pendingReceipt?.receipt : null) ?? storeReceipt;
    try {
      if (receipt) return void (await verifyReceipt(receipt));
    } catch {
      // The account can hold a subscription from another store account or another phone.
    }
    await requestEntitlement(null).then(() => {
      if (pendingReceipt?.userId !== getUserId()) retryTimer.cancelRetry();
    }, scheduleRetry);
  }

  return {
    storedEntitlement,
    requestEntitlement,
    verifyReceipt,
    refreshEntitlement,
    cancelRetry: retryTimer.cancelRetry,
  };
}
