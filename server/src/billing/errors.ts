import { ApiError } from '../http/ApiError';

/** An unexpected HTTP status from a store. The log keeps `code` and `responseCode`. */
export class StoreResponseError extends Error {
  constructor(
    readonly code: string,
    readonly responseCode: number,
  ) {
    super(`${code} answered with HTTP status ${responseCode}`);
  }
}

export function createInvalidReceiptError(reason: string): ApiError {
  return new ApiError(400, 'invalid_receipt', `The receipt is invalid: ${reason}`);
}

export function createPendingPurchaseError(): ApiError {
  return new ApiError(
    503,
    'purchase_pending',
    'The store has not received the payment; retry later',
  );
}

export function createForeignPurchaseError(): ApiError {
  return new ApiError(
    409,
    'purchase_belongs_to_another_account',
    'The purchase belongs to another account',
  );
}

export function createStoreUnavailableError(cause: unknown): ApiError {
  return new ApiError(503, 'store_unavailable', 'The store did not answer; retry later', { cause });
}
