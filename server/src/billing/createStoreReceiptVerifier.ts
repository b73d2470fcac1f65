import type { ServerClock } from '../ServerClock';
import { createAppleVerifier } from './apple/createAppleVerifier';
import type { BillingConfig } from './config';
import { createGoogleVerifier } from './google/createGoogleVerifier';
import type { ReceiptVerifier } from './ReceiptVerifier';

/** Verifies receipts with the App Store and Google Play. */
export function createStoreReceiptVerifier(
  config: BillingConfig,
  clock: ServerClock,
): ReceiptVerifier {
  const verifiers = {
    apple: createAppleVerifier(config, clock),
    google: createGoogleVerifier(config, clock),
  };
  return { verifyReceipt: (receipt) => verifiers[receipt.store].verifyReceipt(receipt) };
}
