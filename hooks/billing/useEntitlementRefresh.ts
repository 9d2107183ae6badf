import { useEffect } from 'react';
import { useAccountScope } from '@/contexts/ScopeContext';
import { refreshEntitlement } from '@/services/billing/billing.service';

const RETRY_DELAY_MS = 60_000;

/** Refreshes the entitlement at start, on foreground, on reconnection and on a store change. */
export function useEntitlementRefresh(): void {
  const scope = useAccountScope();

  useEffect(() => {
    let controller = new AbortController();
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function cancelRefresh(): void {
      controller.abort();
      clearTimeout(retryTimer);
    }

    async function startRefresh(): Promise<void> {
      cancelRefresh();
      controller = new AbortController();
      const { signal } = controller;
      const isVerified = await refreshEntitlement(scope, signal).catch(
        () => false
      );
      if (!isVerified && !signal.aborted)
        retryTimer = setTimeout(startRefresh, RETRY_DELAY_MS);
    }

    const { billing, clock, networkStatus } = scope.adapters;
    const subscriptions = [billing, clock, networkStatus].map(source =>
      source.addChangeListener(startRefresh)
    );
    void startRefresh();
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      cancelRefresh();
    };
  }, [scope]);
}
