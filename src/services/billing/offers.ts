import type { PricingPhase, StoreOffer } from '../../../modules/store-billing/StoreBillingModule';
import { STORE_PRODUCT_IDS, type ProductId } from '../../schemas/billing';
import type { Offering } from './Billing';

const DAYS_PER_UNIT: Record<string, number> = { Y: 365, M: 30, W: 7, D: 1 };

/** The length of an ISO 8601 duration such as "P1W" or "P4W2D". */
function countPeriodDays(period: string): number {
  let dayCount = 0;
  for (const [, count, unit = ''] of period.matchAll(/(\d+)([YMWD])/g)) {
    dayCount += Number(count) * (DAYS_PER_UNIT[unit] ?? 0);
  }
  return dayCount;
}

/** The free phase of an offer that continues at the base price. */
function findTrialPhase({ phases }: StoreOffer): PricingPhase | undefined {
  return phases.length === 2 && phases[0]?.priceAmount === 0 ? phases[0] : undefined;
}

/** The free trial if the account can use it, else the base plan: the terms the Paywall can state. */
export function selectOffer(offers: StoreOffer[], productId: ProductId): StoreOffer | undefined {
  const eligibleOffers = offers.filter(
    (offer) => offer.storeProductId === STORE_PRODUCT_IDS[productId] && offer.isEligible,
  );
  return (
    eligibleOffers.find(findTrialPhase) ?? eligibleOffers.find(({ phases }) => phases.length === 1)
  );
}

export function findOffering(offers: StoreOffer[], productId: ProductId): Offering | undefined {
  const offer = selectOffer(offers, productId);
  const basePhase = offer?.phases.at(-1);
  if (!offer || !basePhase) return undefined;
  const { priceLabel, priceAmount, currencyCode } = basePhase;
  const trialPhase = findTrialPhase(offer);
  const trialDays = trialPhase ? countPeriodDays(trialPhase.period) : null;
  return { productId, priceLabel, priceAmount, currencyCode, trialDays };
}
