import { shallow } from 'zustand/shallow';
import {
  hasPremiumAccess,
  hasWriteAccess,
  isSamePlan,
  NO_ENTITLEMENT,
  resolveEntitlement,
  type Entitlement,
} from '@/domain/billing/entitlement';
import type { SubscriptionPlan } from '@/domain/billing/offer';
import { useEntitlementStore } from '@/stores/entitlement.store';
import { useSessionStore } from '@/stores/session.store';
import type { ApiSchemas } from '@/types/api';
import type { AccountScope, AppScope } from '../accountScope';
import type {
  PurchaseProof,
  PurchaseResult,
  StoreEntitlement,
} from '../adapters/billing';
import { AppError, hasErrorCode } from '../errors';

/** `deferred` is a plan change that starts at the next renewal. */
export type PurchaseOutcome = PurchaseResult['outcome'] | 'deferred';
export type RestoreOutcome = 'restored' | 'nothingToRestore';

const VERIFICATION_TIMEOUT_MS = 10_000;

function getCachedEntitlement(): Entitlement {
  return useEntitlementStore.getState().entitlement;
}

/** Ignores a result that arrives after its account signed out. */
function cacheEntitlement(accountId: string, entitlement: Entitlement): void {
  const isSignedIn = useSessionStore.getState().account?.id === accountId;
  if (isSignedIn && !shallow(entitlement, getCachedEntitlement()))
    useEntitlementStore.setState({ entitlement });
}

/** Submits `proof`, unless it is null, and returns the account's entitlement on the server. */
async function fetchServerEntitlement(
  { api }: AppScope,
  proof: PurchaseProof | null
): Promise<Entitlement> {
  const response = await api.sendRequest<ApiSchemas['EntitlementResponse']>({
    ...(proof
      ? { method: 'POST', url: '/billing/purchases', data: proof }
      : { url: '/billing/entitlement' }),
    timeout: VERIFICATION_TIMEOUT_MS,
  });
  return { ...response, period: response.period ?? NO_ENTITLEMENT.period };
}

/** Grants access even when the server gives no answer, but rejects with `purchase_in_use`. */
async function activateSubscription(
  scope: AccountScope,
  { proof, ...store }: StoreEntitlement
): Promise<void> {
  const server = await fetchServerEntitlement(scope, proof).catch(error => {
    if (hasErrorCode(error, 'purchase_in_use')) throw error;
    return null;
  });
  cacheEntitlement(
    scope.accountId,
    resolveEntitlement({ cached: getCachedEntitlement(), store, server })
  );
}

/** A store replaces only its own subscription, so a purchase in a second store would bill twice. */
async function isSubscribedElsewhere(scope: AppScope): Promise<boolean> {
  if (!hasWriteAccess(getCachedEntitlement())) return false;
  const { proof, ...store } = await scope.adapters.billing.getEntitlement();
  return (
    !hasWriteAccess(store) &&
    hasWriteAccess(await fetchServerEntitlement(scope, proof))
  );
}

export async function purchasePlan(
  scope: AccountScope,
  plan: SubscriptionPlan
): Promise<PurchaseOutcome> {
  if (await isSubscribedElsewhere(scope))
    throw new AppError('subscribed_elsewhere');
  const { billing } = scope.adapters;
  const result = await billing.purchase(
    plan.tier,
    plan.period,
    scope.accountId
  );
  if (result.outcome !== 'purchased') return result.outcome;
  await activateSubscription(scope, result.entitlement);
  return isSamePlan(result.entitlement, plan) ? 'purchased' : 'deferred';
}

export async function restorePurchases(
  scope: AccountScope
): Promise<RestoreOutcome> {
  const entitlement = await scope.adapters.billing.restore();
  if (!hasWriteAccess(entitlement)) return 'nothingToRestore';
  await activateSubscription(scope, entitlement);
  return 'restored';
}

async function fetchEntitlements(
  scope: AppScope
): Promise<{ store: Entitlement; server: Entitlement | null }> {
  const { proof, ...store } = await scope.adapters.billing.getEntitlement();
  try {
    return { store, server: await fetchServerEntitlement(scope, proof) };
  } catch (error) {
    if (!hasErrorCode(error, 'purchase_in_use')) return { store, server: null };
    const server = await fetchServerEntitlement(scope, null);
    return { store: NO_ENTITLEMENT, server };
  }
}

/** Sends the store's proof and updates the cache. Returns false when the server gave no answer. */
export async function refreshEntitlement(
  scope: AccountScope,
  signal?: AbortSignal
): Promise<boolean> {
  const cached = getCachedEntitlement();
  const { store, server } = await fetchEntitlements(scope);
  // A purchase that completed in the meantime is newer than these answers.
  const isStale = signal?.aborted || getCachedEntitlement() !== cached;
  if (!isStale)
    cacheEntitlement(
      scope.accountId,
      resolveEntitlement({ cached, store, server })
    );
  return server !== null;
}

/** Runs `request`. If the server lacks the store's proof of Premium, sends it and retries once. */
export async function runPremiumRequest<Result>(
  scope: AppScope,
  request: () => Promise<Result>
): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    if (!hasErrorCode(error, 'premium_required')) throw error;
    const { proof } = await scope.adapters.billing.getEntitlement();
    if (!hasPremiumAccess(await fetchServerEntitlement(scope, proof)))
      throw error;
    return request();
  }
}
