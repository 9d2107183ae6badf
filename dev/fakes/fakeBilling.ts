import {
  NO_ENTITLEMENT,
  type BillingPeriod,
  type Entitlement,
  type PaidTier,
} from '@/domain/billing/entitlement';
import { PLANS, type Offer } from '@/domain/billing/offer';
import type {
  Billing,
  PurchaseResult,
  StoreEntitlement,
} from '@/services/adapters/billing';
import type { Clock } from '@/services/adapters/clock';
import { ListenerSet, type Unsubscribe } from '@/services/adapters/listenerSet';
import { AppError } from '@/services/errors';
import { useSessionStore } from '@/stores/session.store';
import { addDays } from 'date-fns/addDays';
import { useDevStore } from '../dev.store';

const PRICES = {
  plus: { monthly: 3.99, yearly: 29.99 },
  premium: { monthly: 7.99, yearly: 59.99 },
};
const PERIOD_DAYS = { monthly: 30, yearly: 365 };
const TRIAL_DAYS = 7;

function getCustomerId(): string {
  return useSessionStore.getState().account?.id ?? 'signed-out';
}

function readEntitlement(): Entitlement {
  return (
    useDevStore.getState().storeEntitlements[getCustomerId()] ?? NO_ENTITLEMENT
  );
}

function isEligibleForTrial(): boolean {
  return readEntitlement().tier === 'none';
}

function requireConnection(): void {
  if (useDevStore.getState().isOffline) throw new AppError('store_unavailable');
}

/** A store with fixed prices that charges nothing. Each account's first purchase is a trial. */
export class FakeBilling implements Billing {
  readonly managementUrl = 'https://example.com/subscriptions';
  private readonly listeners = new ListenerSet();

  constructor(private readonly clock: Clock) {}

  async getOffers(): Promise<Offer[]> {
    requireConnection();
    return PLANS.map(({ tier, period }) => ({
      tier,
      period,
      price: PRICES[tier][period],
      displayPrice: `€${PRICES[tier][period]}`,
      currencyCode: 'EUR',
      trialDays: isEligibleForTrial() ? TRIAL_DAYS : 0,
    }));
  }

  async purchase(
    tier: PaidTier,
    period: BillingPeriod
  ): Promise<PurchaseResult> {
    requireConnection();
    const outcome = useDevStore.getState().purchaseOutcome;
    if (outcome === 'failed') throw new AppError('purchase_failed');
    if (outcome !== 'purchased') return { outcome };
    const status = isEligibleForTrial() ? 'trial' : 'active';
    this.setEntitlement({ tier, period, status });
    return { outcome, entitlement: await this.getEntitlement() };
  }

  async restore(): Promise<StoreEntitlement> {
    requireConnection();
    return this.getEntitlement();
  }

  /** The proof has the format that `server/dev/fake_purchases.py` verifies. */
  async getEntitlement(): Promise<StoreEntitlement> {
    const entitlement = readEntitlement();
    const { tier, period, status } = entitlement;
    const proof = `fake:${tier}:${period}:${status}:${getCustomerId()}`;
    return {
      ...entitlement,
      proof: tier === 'none' ? null : { store: 'app_store', proof },
    };
  }

  addChangeListener(listener: () => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  notifyListeners(): void {
    this.listeners.notify();
  }

  /** Changes what the store has sold to the signed-in account, without notifying the app. */
  setEntitlement(plan: Omit<Entitlement, 'expiresAt'>): Entitlement {
    const remainingDays = {
      trial: TRIAL_DAYS,
      active: PERIOD_DAYS[plan.period],
      grace: 3,
      expired: -1,
    }[plan.status];
    const entitlement = {
      ...plan,
      expiresAt: addDays(this.clock.getNow(), remainingDays).toISOString(),
    };
    useDevStore.setState(({ storeEntitlements }) => ({
      storeEntitlements: {
        ...storeEntitlements,
        [getCustomerId()]: entitlement,
      },
    }));
    return entitlement;
  }
}
