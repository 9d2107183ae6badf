import { hasWriteAccess, type Entitlement } from '@/domain/entitlement';
import { useEntitlementStore } from '@/stores/entitlement.store';

export function useEntitlement(): Entitlement {
  return useEntitlementStore(state => state.entitlement);
}

export function useCanWrite(): boolean {
  return hasWriteAccess(useEntitlement());
}
