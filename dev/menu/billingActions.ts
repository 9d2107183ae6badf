import type { Entitlement } from '@/domain/billing/entitlement';
import { createAppScope } from '@/services/auth/session.service';
import { useEntitlementStore } from '@/stores/entitlement.store';
import { useDevStore } from '../dev.store';
import type { DevAdapters } from '../devAdapters';
import type { DevAction } from './devActions';

/** Applies at once, also offline. The app then sends the proof, as after a renewal. */
function setEntitlement(
  { billing }: DevAdapters,
  tier: Entitlement['tier'],
  status: Entitlement['status']
): void {
  useEntitlementStore.setState({
    entitlement: billing.setEntitlement({ tier, status, period: 'yearly' }),
  });
  billing.notifyListeners();
}

/** Expires the server's subscription first, since it would grant access again. */
async function removeSubscription(adapters: DevAdapters): Promise<void> {
  setEntitlement(adapters, 'premium', 'expired');
  const { proof } = await adapters.billing.getEntitlement();
  await createAppScope(adapters).api.sendRequest({
    method: 'POST',
    url: '/billing/purchases',
    data: proof,
  });
  setEntitlement(adapters, 'none', 'expired');
}

function buildEntitlementAction(
  label: string,
  tier: Entitlement['tier'],
  status: Entitlement['status']
): DevAction {
  return { label, run: adapters => setEntitlement(adapters, tier, status) };
}

export const ENTITLEMENT_ACTIONS: DevAction[] = [
  buildEntitlementAction('Trial', 'premium', 'trial'),
  buildEntitlementAction('Plus', 'plus', 'active'),
  buildEntitlementAction('Premium', 'premium', 'active'),
  buildEntitlementAction('Grace', 'premium', 'grace'),
  buildEntitlementAction('Expired', 'premium', 'expired'),
  { label: 'Never subscribed', run: removeSubscription },
];

export const PURCHASE_OUTCOME_ACTIONS: DevAction[] = (
  [
    ['Purchases succeed', 'purchased'],
    ['Purchases stay pending', 'pending'],
    ['Purchases are cancelled', 'cancelled'],
    ['Purchases fail', 'failed'],
  ] as const
).map(([label, purchaseOutcome]) => ({
  label,
  run: () => useDevStore.setState({ purchaseOutcome }),
}));
