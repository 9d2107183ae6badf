import type { BillingPeriod, PaidTier } from './entitlement';

export interface Offer {
  tier: PaidTier;
  period: BillingPeriod;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
  price: number;
  /** 0 when the user is not eligible for a trial. */
  trialDays: number;
}
