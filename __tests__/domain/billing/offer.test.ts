import {
  calculateYearlySavingPct,
  findClosestOffer,
  type Offer,
} from '@/domain/billing/offer';

function buildOffer(
  tier: Offer['tier'],
  period: Offer['period'],
  price: number
): Offer {
  return {
    tier,
    period,
    price,
    displayPrice: `€${price}`,
    currencyCode: 'EUR',
    trialDays: 0,
  };
}

describe('calculateYearlySavingPct', () => {
  it.each([
    [7.99, 59.99, 37],
    [10, 60, 50],
    [9.99, 59.99, 49],
    [5, 70, 0],
  ])(
    'for %s a month or %s a year returns %s',
    (monthlyPrice, yearlyPrice, expected) => {
      const offers = [
        buildOffer('plus', 'monthly', monthlyPrice),
        buildOffer('plus', 'yearly', yearlyPrice),
      ];

      expect(calculateYearlySavingPct(offers, 'plus')).toBe(expected);
    }
  );

  it('returns 0 without a monthly offer', () => {
    expect(
      calculateYearlySavingPct([buildOffer('plus', 'yearly', 30)], 'plus')
    ).toBe(0);
  });
});

it('findClosestOffer keeps the period when the tier is not sold', () => {
  const offers = [
    buildOffer('plus', 'monthly', 4),
    buildOffer('plus', 'yearly', 30),
  ];

  expect(
    findClosestOffer(offers, { tier: 'premium', period: 'yearly' })?.price
  ).toBe(30);
});
