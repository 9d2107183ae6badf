import {
  hasWriteAccess,
  type BillingPeriod,
  type PaidTier,
} from '@/domain/billing/entitlement';
import type { Offer, SubscriptionPlan } from '@/domain/billing/offer';
import type {
  NativePurchase,
  NativePurchaseRequest,
  StoreBillingModule,
} from '@/modules/store-billing/types';
import { AppError, type AppErrorCode } from '../errors';
import type { Billing, PurchaseResult, StoreEntitlement } from './billing';
import type { Clock } from './clock';
import type { Unsubscribe } from './listenerSet';
import {
  findBestOffer,
  isPendingPurchase,
  listPaidPlayPurchases,
  PRODUCT_IDS,
  toEntitlement,
  toOffers,
} from './storeRecords';

/** Google Play's replacement mode that switches at once and credits the unused time. */
const WITH_TIME_PRORATION = 1;

function mapFailure<Result>(
  call: Promise<Result>,
  code: AppErrorCode = 'store_unavailable'
): Promise<Result> {
  return call.catch(() => Promise.reject(new AppError(code)));
}

/** Billing through StoreKit 2 and Google Play. */
export class StoreBilling implements Billing {
  constructor(
    private readonly nativeModule: StoreBillingModule,
    private readonly clock: Clock
  ) {}

  get managementUrl(): string {
    return this.nativeModule.managementUrl;
  }

  async getOffers(): Promise<Offer[]> {
    const offers = toOffers(
      await mapFailure(this.nativeModule.listOffers(PRODUCT_IDS))
    );
    if (offers.length === 0) throw new AppError('store_unavailable');
    return offers;
  }

  async purchase(
    tier: PaidTier,
    period: BillingPeriod,
    accountId: string
  ): Promise<PurchaseResult> {
    const request = await this.buildRequest({ tier, period }, accountId);
    const result = await mapFailure(
      this.nativeModule.launchPurchase(request),
      'purchase_failed'
    );
    if (result.outcome === 'pending' || result.outcome === 'cancelled')
      return { outcome: result.outcome };

    const purchases =
      result.outcome === 'completed'
        ? result.purchases
        : await this.listPurchases();
    if (purchases.some(isPendingPurchase)) return { outcome: 'pending' };
    const entitlement = this.acceptPurchases(purchases);
    if (!hasWriteAccess(entitlement)) throw new AppError('purchase_failed');
    return { outcome: 'purchased', entitlement };
  }

  async restore(): Promise<StoreEntitlement> {
    await mapFailure(this.nativeModule.syncPurchases());
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    return this.acceptPurchases(await this.listPurchases());
  }

  addChangeListener(listener: () => void): Unsubscribe {
    const subscription = this.nativeModule.addListener(
      'onPurchasesChanged',
      listener
    );
    return () => subscription.remove();
  }

  private listPurchases(): Promise<NativePurchase[]> {
    return mapFailure(this.nativeModule.listPurchases(PRODUCT_IDS));
  }

  private async buildRequest(
    plan: SubscriptionPlan,
    accountId: string
  ): Promise<NativePurchaseRequest> {
    const offers = await mapFailure(this.nativeModule.listOffers(PRODUCT_IDS));
    const offer = findBestOffer(offers, plan);
    if (!offer) throw new AppError('store_unavailable');
    const [current] = listPaidPlayPurchases(await this.listPurchases());
    return {
      productId: offer.productId,
      accountId,
      offerToken: offer.offerToken ?? null,
      replacement:
        current && current.productId !== offer.productId
          ? { purchaseToken: current.purchaseToken, mode: WITH_TIME_PRORATION }
          : null,
    };
  }

  /** Google Play refunds a purchase that stays unacknowledged for 3 days. Each refresh retries. */
  private acceptPurchases(purchases: NativePurchase[]): StoreEntitlement {
    void Promise.allSettled(
      listPaidPlayPurchases(purchases)
        .filter(purchase => !purchase.isAcknowledged)
        .map(purchase =>
          this.nativeModule.acknowledgePurchase(purchase.purchaseToken)
        )
    );
    return toEntitlement(purchases, this.clock.getNow());
  }
}
