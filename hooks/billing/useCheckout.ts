import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountScope } from '@/contexts/ScopeContext';
import { hasWriteAccess, isSamePlan } from '@/domain/billing/entitlement';
import type { SubscriptionPlan } from '@/domain/billing/offer';
import {
  purchasePlan,
  restorePurchases,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '@/services/billing/billing.service';
import { useEntitlement } from './useEntitlement';

type CheckoutRequest = SubscriptionPlan | 'restore';

export interface Checkout {
  startPurchase: (plan: SubscriptionPlan) => void;
  startRestore: () => void;
  isPurchasing: boolean;
  isRestoring: boolean;
  outcome: PurchaseOutcome | RestoreOutcome | undefined;
  error: Error | null;
}

/** Runs one purchase or restore at a time, and calls `onActivated` once it grants access. */
export function useCheckout(
  onActivated: (confirmation: string) => void
): Checkout {
  const { t } = useTranslation();
  const scope = useAccountScope();
  const entitlement = useEntitlement();
  const isPendingRef = useRef(false);
  const {
    mutate,
    variables,
    data: outcome,
    error,
    isPending,
  } = useMutation({
    mutationFn: async (request: CheckoutRequest) =>
      request === 'restore'
        ? restorePurchases(scope)
        : purchasePlan(scope, request),
    onSettled: () => {
      isPendingRef.current = false;
    },
  });
  const plan = variables === 'restore' ? undefined : variables;

  // A pending purchase is approved later, and arrives as a change of the entitlement.
  const isApproved =
    outcome === 'pending' &&
    plan !== undefined &&
    hasWriteAccess(entitlement) &&
    isSamePlan(entitlement, plan);
  const isActivated =
    isApproved || outcome === 'purchased' || outcome === 'restored';
  const confirmActivation = useEffectEvent(() =>
    onActivated(
      plan
        ? t('billing.purchased', {
            plan: t(`billing.plans.${plan.tier}.${plan.period}`),
          })
        : t('billing.restored')
    )
  );
  useEffect(() => {
    if (isActivated) confirmActivation();
  }, [isActivated]);

  function submitRequest(request: CheckoutRequest): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    mutate(request);
  }

  return {
    startPurchase: submitRequest,
    startRestore: () => submitRequest('restore'),
    isPurchasing: isPending && plan !== undefined,
    isRestoring: isPending && plan === undefined,
    outcome,
    error,
  };
}
