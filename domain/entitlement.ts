export const PAID_TIERS = ['plus', 'premium'] as const;
export type PaidTier = (typeof PAID_TIERS)[number];

export const BILLING_PERIODS = ['monthly', 'yearly'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

export interface Entitlement {
  /** `none` for an account that has never subscribed. */
  tier: 'none' | PaidTier;
  period: BillingPeriod;
  status: 'trial' | 'active' | 'grace' | 'expired';
  /** An ISO 8601 instant, or null when the store does not report one. */
  expiresAt: string | null;
}

export const NO_ENTITLEMENT: Entitlement = {
  tier: 'none',
  period: 'monthly',
  status: 'expired',
  expiresAt: null,
};

/** `expiresAt` is not consulted: a subscription may have renewed while the phone was offline. */
export function hasWriteAccess(entitlement: Entitlement): boolean {
  return entitlement.tier !== 'none' && entitlement.status !== 'expired';
}

export function hasPremiumAccess(entitlement: Entitlement): boolean {
  return hasWriteAccess(entitlement) && entitlement.tier === 'premium';
}
