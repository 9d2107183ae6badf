import {
  BILLING_PERIODS,
  PAID_TIERS,
  type BillingPeriod,
  type Entitlement,
  type PaidTier,
} from '@/domain/entitlement';
import type {
  Billing,
  Offer,
  PurchaseResult,
} from '@/services/adapters/billing';
import type { Clock } from '@/services/adapters/clock';
import { AppError } from '@/services/errors';
import { addDays } from 'date-fns/addDays';
import { useDevStore } from '../dev.store';

const PRICES = {
  plus: { monthly: 3.99, yearly: 29.99 },
  premium: { monthly: 7.99, yearly: 59.99 },
};
const PERIOD_DAYS = { monthly: 30, yearly: 365 };
const TRIAL_DAYS = 7;

/** A store with fixed prices that charges nothing. The first purchase is a trial. */
export class FakeBilling implements Billing {
  constructor(private readonly clock: Clock) {}

  async getOffers(): Promise<Offer[]> {
    const isEligible = (await this.restore()).tier === 'none';
    return PAID_TIERS.flatMap(tier =>
      BILLING_PERIODS.map(period => {
        const price = PRICES[tier][period];
        return {
          tier,
          period,
          price,
          displayPrice: `€${price}`,
          trialDays: isEligible ? TRIAL_DAYS : 0,
        };
      })
    );
  }

  async purchase(
    tier: PaidTier,
    period: BillingPeriod
  ): Promise<PurchaseResult> {
    const isEligible = (await this.restore()).tier === 'none';
    return {
      outcome: 'purchased',
      entitlement: this.setEntitlement({
        tier,
        period,
        status: isEligible ? 'trial' : 'active',
      }),
    };
  }

  async restore(): Promise<Entitlement> {
    if (useDevStore.getState().isOffline)
      throw new AppError('store_unavailable');
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    return useDevStore.getState().storeEntitlement;
  }

  setEntitlement(plan: Omit<Entitlement, 'expiresAt'>): Entitlement {
    const remainingDays = {
      trial: TRIAL_DAYS,
      active: PERIOD_DAYS[plan.period],
      grace: 3,
      expired: -1,
    }[plan.status];
    const storeEntitlement = {
      ...plan,
      expiresAt: addDays(this.clock.getNow(), remainingDays).toISOString(),
    };
    useDevStore.setState({ storeEntitlement });
    return storeEntitlement;
  }
}
