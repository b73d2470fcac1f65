import type { Entitlement, Receipt } from '../../../src/schemas/billing';

export interface ReceiptVerifier {
  verifyReceipt: (receipt: Receipt) => Promise<Entitlement>;
}
