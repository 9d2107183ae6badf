import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAppScope } from '@/contexts/ScopeContext';
import type { Offer } from '@/domain/billing/offer';
import { useIsOnline } from '../useIsOnline';

/** Reloads when the connection changes. */
export function useOffers(): UseQueryResult<Offer[]> {
  const { billing } = useAppScope().adapters;
  return useQuery({
    queryKey: ['offers', useIsOnline()],
    queryFn: () => billing.getOffers(),
    // Trial eligibility changes with a purchase, so a closed paywall's offers are dropped.
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
}
