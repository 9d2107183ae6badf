import { useMemo } from 'react';
import { useAccountScope } from '@/contexts/ScopeContext';
import { listGrowSummaries } from '@/database/grows/grow.repository';
import {
  countTrialDaysLeft,
  hasPremiumAccess,
  hasWriteAccess,
  type Entitlement,
} from '@/domain/billing/entitlement';
import { useEntitlementStore } from '@/stores/entitlement.store';
import { useToday } from '../useToday';

export function useEntitlement(): Entitlement {
  return useEntitlementStore(state => state.entitlement);
}

export function useCanWrite(): boolean {
  return hasWriteAccess(useEntitlement());
}

export function useHasPremium(): boolean {
  return hasPremiumAccess(useEntitlement());
}

export function useTrialDaysLeft(): number | null {
  return countTrialDaysLeft(useEntitlement(), useToday());
}

/** False once the account has grows: without a subscription they are read-only, never hidden. */
export function useNeedsFirstPaywall(): boolean {
  const { database } = useAccountScope();
  const { tier } = useEntitlement();
  return useMemo(
    () => tier === 'none' && listGrowSummaries(database).length === 0,
    [database, tier]
  );
}
