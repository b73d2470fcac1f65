import { expect, test } from 'vitest';

import type { Offering } from '../../services/billing/Billing';
import { calculateSavingPercent, describeRenewal, describeWeeklyCost } from './offeringText';

const weekly: Offering = {
  productId: 'weekly',
  priceLabel: '£4.99',
  priceAmount: 4.99,
  currencyCode: 'GBP',
  trialDays: null,
};
const yearly: Offering = {
  ...weekly,
  productId: 'yearly',
  priceLabel: '£39.99',
  priceAmount: 39.99,
};

test('the saving over 52 weekly payments is rounded down', () => {
  expect(calculateSavingPercent(yearly, weekly)).toBe(84);
});

test('a yearly price that saves nothing claims no saving', () => {
  expect(calculateSavingPercent({ ...yearly, priceAmount: 300 }, weekly)).toBeNull();
});

test.each([
  ['en-GB', 'GBP', 39.99, 'About £0.77 a week'],
  ['de-DE', 'EUR', 44.99, 'About 0,87\u00A0€ a week'],
  ['en-US', 'JPY', 6000, 'About ¥115 a week'],
])('the weekly cost follows %s and %s', (languageTag, currencyCode, priceAmount, expectedText) => {
  expect(describeWeeklyCost({ ...yearly, currencyCode, priceAmount }, languageTag)).toBe(
    expectedText,
  );
});

test('the terms of a trial name its length and the price after it', () => {
  expect(describeRenewal({ ...yearly, trialDays: 3 })).toMatch(
    /^3 days free, then £39.99 a year\./,
  );
});
