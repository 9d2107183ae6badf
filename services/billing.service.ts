import { hasWriteAccess } from '@/domain/entitlement';
import { useEntitlementStore } from '@/stores/entitlement.store';
import type { AccountScope } from './accountScope';
import type { Offer, PurchaseResult } from './adapters/billing';

export async function purchaseOffer(
  { adapters }: AccountScope,
  offer: Offer
): Promise<PurchaseResult['outcome']> {
  const result = await adapters.billing.purchase(offer.tier, offer.period);
  if (result.outcome === 'purchased')
    useEntitlementStore.setState({ entitlement: result.entitlement });
  return result.outcome;
}

/** Returns false, and changes nothing, when the store has no current subscription. */
export async function restorePurchases({
  adapters,
}: AccountScope): Promise<boolean> {
  const entitlement = await adapters.billing.restore();
  if (!hasWriteAccess(entitlement)) return false;
  useEntitlementStore.setState({ entitlement });
  return true;
}
