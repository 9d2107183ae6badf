import { countDaysBetween, toLocalDate, type LocalDate } from '../localDate';

export const PAID_TIERS = ['plus', 'premium'] as const;
export type PaidTier = (typeof PAID_TIERS)[number];

export const BILLING_PERIODS = ['monthly', 'yearly'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

export interface Entitlement {
  /** `none` when this phone has never seen a subscription for the account. */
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

/** Returns 0 on the trial's last day, and null outside a trial or when its end is unknown. */
export function countTrialDaysLeft(
  { status, expiresAt }: Entitlement,
  today: LocalDate
): number | null {
  if (status !== 'trial' || expiresAt === null) return null;
  const dayCount = countDaysBetween(today, toLocalDate(new Date(expiresAt)));
  return dayCount < 0 ? null : dayCount;
}

type PlanFields = Pick<Entitlement, 'tier' | 'period'>;

export function isSamePlan(first: PlanFields, second: PlanFields): boolean {
  return first.tier === second.tier && first.period === second.period;
}

interface EntitlementSources {
  cached: Entitlement;
  store: Entitlement;
  /** Null when the server gave no answer. */
  server: Entitlement | null;
}

/** Either the store or the server can grant access. It ends only when both deny it. */
export function resolveEntitlement({
  cached,
  store,
  server,
}: EntitlementSources): Entitlement {
  const verified = server ?? cached;
  if (!hasWriteAccess(verified))
    return hasWriteAccess(store) ? store : { ...cached, status: 'expired' };
  if (!hasWriteAccess(store)) return verified;

  // Google Play reports the trial, the grace period and the expiry only to the server.
  if (store.expiresAt === null && isSamePlan(store, verified)) return verified;
  return server?.tier === 'premium' && store.tier === 'plus' ? server : store;
}
