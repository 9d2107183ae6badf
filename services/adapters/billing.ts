import type {
  BillingPeriod,
  Entitlement,
  PaidTier,
} from '@/domain/billing/entitlement';
import type { Offer } from '@/domain/billing/offer';
import type { ApiSchemas } from '@/types/api';
import type { Unsubscribe } from './listenerSet';

export type PurchaseProof = ApiSchemas['PurchaseRequest'];

export interface StoreEntitlement extends Entitlement {
  /** Null when the store reports no purchase. */
  proof: PurchaseProof | null;
}

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: StoreEntitlement }
  | { outcome: 'pending' | 'cancelled' };

/** The app store's subscriptions. A failure rejects with an `AppError`. */
export interface Billing {
  /** The store's page for cancelling and for payment details. */
  readonly managementUrl: string;
  getOffers(): Promise<Offer[]>;
  /** Replaces the current subscription, if there is one. */
  purchase(
    tier: PaidTier,
    period: BillingPeriod,
    accountId: string
  ): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Calls `listener` after a renewal, a refund or the approval of a pending purchase. */
  addChangeListener(listener: () => void): Unsubscribe;
}
