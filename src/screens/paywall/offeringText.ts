import { formatCount } from '../../components/format/quantityFormat';
import type { ProductId } from '../../schemas/billing';
import type { Offering } from '../../services/billing/Billing';

const WEEKS_PER_YEAR = 52;

export const PRODUCT_NAMES: Record<ProductId, string> = { yearly: 'Yearly', weekly: 'Weekly' };
export const PERIOD_NAMES: Record<ProductId, string> = { yearly: 'year', weekly: 'week' };

/** What a year costs less than 52 weekly payments, rounded down. Null without a saving. */
export function calculateSavingPercent(yearly: Offering, weekly: Offering): number | null {
  if (yearly.currencyCode !== weekly.currencyCode) return null;
  const percent = Math.floor(
    100 - (100 * yearly.priceAmount) / (weekly.priceAmount * WEEKS_PER_YEAR),
  );
  return percent > 0 ? percent : null;
}

export function describeWeeklyCost(offering: Offering, languageTag: string): string {
  if (offering.productId === 'weekly') return 'For a single trip';
  const weeklyPrice = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency: offering.currencyCode,
    currencyDisplay: 'narrowSymbol',
  }).format(offering.priceAmount / WEEKS_PER_YEAR);
  return `About ${weeklyPrice} a week`;
}

export function getPurchaseLabel({ trialDays }: Offering): string {
  return trialDays === null ? 'Subscribe' : `Start ${trialDays}-day free trial`;
}

export function describeRenewal({ productId, priceLabel, trialDays }: Offering): string {
  const price = `${priceLabel} a ${PERIOD_NAMES[productId]}`;
  const charge =
    trialDays === null
      ? `${price}, charged today.`
      : `${formatCount(trialDays, 'day')} free, then ${price}.`;
  return `${charge} Renews automatically unless you cancel at least 24 hours before the period ends.`;
}
