import { useMutation, useQuery } from '@tanstack/react-query';
import { useAccountScope } from '@/contexts/ScopeContext';
import type { Offer } from '@/domain/offer';
import { purchaseOffer, restorePurchases } from '@/services/billing.service';

export function usePaywall() {
  const scope = useAccountScope();
  return {
    offers: useQuery({
      queryKey: ['offers'],
      queryFn: () => scope.adapters.billing.getOffers(),
    }),
    purchase: useMutation({
      mutationFn: (offer: Offer) => purchaseOffer(scope, offer),
    }),
    restore: useMutation({ mutationFn: () => restorePurchases(scope) }),
  };
}
