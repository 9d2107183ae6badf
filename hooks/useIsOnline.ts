import { useCallback, useSyncExternalStore } from 'react';
import { useAppScope } from '@/contexts/ScopeContext';

export function useIsOnline(): boolean {
  const { networkStatus } = useAppScope().adapters;
  const subscribe = useCallback(
    (listener: () => void) => networkStatus.addChangeListener(listener),
    [networkStatus]
  );
  return useSyncExternalStore(subscribe, () => networkStatus.isOnline());
}
