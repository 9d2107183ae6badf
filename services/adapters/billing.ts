import type {
  BillingPeriod,
  Entitlement,
  PaidTier,
} from '@/domain/entitlement';
import { AppError } from '../errors';

export interface Offer {
  tier: PaidTier;
  period: BillingPeriod;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
  price: number;
  /** 0 when the user is not eligible for a trial. */
  trialDays: number;
}

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  | { outcome: 'pending' | 'cancelled' };

/** The app store's subscriptions. A failure rejects. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(tier: PaidTier, period: BillingPeriod): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new AppError('store_unavailable'));
}

export const unavailableBilling: Billing = {
  getOffers: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
