import { jwtDecode } from 'jwt-decode';
import { NO_ENTITLEMENT, type Entitlement } from '@/domain/billing/entitlement';
import {
  PLANS,
  type Offer,
  type SubscriptionPlan,
} from '@/domain/billing/offer';
import { sumBy } from '@/domain/collections';
import type {
  AppStorePurchase,
  NativeOffer,
  NativePurchase,
  PlayStorePurchase,
} from '@/modules/store-billing/types';
import type { StoreEntitlement } from './billing';

const INTRODUCTORY_OFFER_TYPE = 1;
const DAYS_BY_PERIOD_DESIGNATOR: Record<string, number> = {
  D: 1,
  W: 7,
  M: 30,
  Y: 365,
};

/** The claims of a signed App Store transaction. Dates are in milliseconds. */
interface TransactionClaims {
  productId: string;
  purchaseDate: number;
  expiresDate: number;
  revocationDate?: number;
  offerType?: number;
}

interface DatedEntitlement {
  purchaseTimeMs: number;
  entitlement: StoreEntitlement;
}

function getProductId({ tier, period }: SubscriptionPlan): string {
  return `canoplan.${tier}.${period}`;
}

export const PRODUCT_IDS = PLANS.map(getProductId);

function parseProductId(productId: string): SubscriptionPlan {
  const plan = PLANS[PRODUCT_IDS.indexOf(productId)];
  if (!plan) throw new Error(`productId "${productId}" is unknown`);
  return plan;
}

function countTrialDays({ introductoryPhase }: NativeOffer): number {
  if (introductoryPhase?.price !== 0) return 0;
  return sumBy(
    [...introductoryPhase.period.matchAll(/(\d+)([DWMY])/g)],
    ([, count, designator = '']) =>
      Number(count) * (DAYS_BY_PERIOD_DESIGNATOR[designator] ?? 0)
  );
}

/** Google Play can list several offers for a plan. The longest free trial wins. */
export function findBestOffer(
  nativeOffers: NativeOffer[],
  plan: SubscriptionPlan
): NativeOffer | undefined {
  return nativeOffers
    .filter(offer => offer.productId === getProductId(plan))
    .sort((first, second) => countTrialDays(second) - countTrialDays(first))[0];
}

export function toOffers(nativeOffers: NativeOffer[]): Offer[] {
  return PLANS.flatMap(plan => {
    const offer = findBestOffer(nativeOffers, plan);
    if (!offer) return [];
    const { price, displayPrice, currencyCode } = offer;
    return {
      ...plan,
      price,
      displayPrice,
      currencyCode,
      trialDays: countTrialDays(offer),
    };
  });
}

function determineStatus(
  { expiresDate, revocationDate, offerType }: TransactionClaims,
  graceEndMs: number | undefined,
  nowMs: number
): { status: Entitlement['status']; endMs: number } {
  if (revocationDate) return { status: 'expired', endMs: revocationDate };
  if (expiresDate > nowMs) {
    const isTrial = offerType === INTRODUCTORY_OFFER_TYPE;
    return { status: isTrial ? 'trial' : 'active', endMs: expiresDate };
  }
  if (graceEndMs && graceEndMs > nowMs)
    return { status: 'grace', endMs: graceEndMs };
  return { status: 'expired', endMs: expiresDate };
}

function parseAppStorePurchase(
  { store, signedTransaction, signedRenewalInfo }: AppStorePurchase,
  now: Date
): DatedEntitlement {
  const claims = jwtDecode<TransactionClaims>(signedTransaction);
  const graceEndMs = signedRenewalInfo
    ? jwtDecode<{ gracePeriodExpiresDate?: number }>(signedRenewalInfo)
        .gracePeriodExpiresDate
    : undefined;
  const { status, endMs } = determineStatus(claims, graceEndMs, now.getTime());
  return {
    purchaseTimeMs: claims.purchaseDate,
    entitlement: {
      ...parseProductId(claims.productId),
      status,
      expiresAt: new Date(endMs).toISOString(),
      proof: {
        store,
        proof: signedTransaction,
        signedRenewalInfo: signedRenewalInfo ?? null,
      },
    },
  };
}

function parsePlayStorePurchase(purchase: PlayStorePurchase): DatedEntitlement {
  return {
    purchaseTimeMs: purchase.purchaseTimeMs,
    entitlement: {
      ...parseProductId(purchase.productId),
      status: 'active',
      expiresAt: null,
      proof: { store: purchase.store, proof: purchase.purchaseToken },
    },
  };
}

export function isPendingPurchase(purchase: NativePurchase): boolean {
  return purchase.store === 'play_store' && purchase.isPending;
}

export function listPaidPlayPurchases(
  purchases: NativePurchase[]
): PlayStorePurchase[] {
  return purchases
    .filter(purchase => purchase.store === 'play_store')
    .filter(purchase => !purchase.isPending);
}

/** The newest paid purchase decides, because a plan change supersedes the earlier ones. */
export function toEntitlement(
  purchases: NativePurchase[],
  now: Date
): StoreEntitlement {
  const [newest] = purchases
    .filter(purchase => !isPendingPurchase(purchase))
    .map(purchase =>
      purchase.store === 'app_store'
        ? parseAppStorePurchase(purchase, now)
        : parsePlayStorePurchase(purchase)
    )
    .sort((first, second) => second.purchaseTimeMs - first.purchaseTimeMs);
  return newest?.entitlement ?? { ...NO_ENTITLEMENT, proof: null };
}
