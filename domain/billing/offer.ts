import {
  BILLING_PERIODS,
  hasWriteAccess,
  isSamePlan,
  PAID_TIERS,
  type BillingPeriod,
  type Entitlement,
  type PaidTier,
} from './entitlement';

const MONTHS_PER_YEAR = 12;

export interface SubscriptionPlan {
  tier: PaidTier;
  period: BillingPeriod;
}

export const PLANS: SubscriptionPlan[] = PAID_TIERS.flatMap(tier =>
  BILLING_PERIODS.map(period => ({ tier, period }))
);

export interface Offer extends SubscriptionPlan {
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
  price: number;
  currencyCode: string;
  /** 0 when the user is not eligible for a trial. */
  trialDays: number;
}

/** What buying an offer would do. */
export type OfferAction = 'startTrial' | 'subscribe' | 'changePlan' | 'none';

export function getOfferAction(
  offer: Offer,
  entitlement: Entitlement
): OfferAction {
  if (hasWriteAccess(entitlement))
    return isSamePlan(offer, entitlement) ? 'none' : 'changePlan';
  return offer.trialDays > 0 ? 'startTrial' : 'subscribe';
}

/** Returns the offer for `plan`, or the closest one where the store does not sell it. */
export function findClosestOffer(
  offers: Offer[],
  plan: SubscriptionPlan
): Offer | undefined {
  return (
    offers.find(offer => isSamePlan(offer, plan)) ??
    offers.find(offer => offer.period === plan.period) ??
    offers[0]
  );
}

export function calculateMonthlyPrice({ price, period }: Offer): number {
  return period === 'yearly' ? price / MONTHS_PER_YEAR : price;
}

/** Rounds down, so that the saving is never overstated. Returns 0 when there is none. */
export function calculateYearlySavingPct(
  offers: Offer[],
  tier: PaidTier
): number {
  const [monthly, yearly] = BILLING_PERIODS.map(period =>
    offers.find(offer => isSamePlan(offer, { tier, period }))
  );
  if (!monthly || !yearly) return 0;
  const savingPct = 100 - (100 * calculateMonthlyPrice(yearly)) / monthly.price;
  return Math.max(0, Math.floor(savingPct));
}
