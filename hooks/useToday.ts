import { useCallback, useSyncExternalStore } from 'react';
import { useAppScope } from '@/contexts/ScopeContext';
import type { LocalDate } from '@/domain/localDate';
import { getToday } from '@/services/accountScope';

/** Today's local date, which rolls over at midnight and on return to the foreground. */
export function useToday(): LocalDate {
  const scope = useAppScope();
  const subscribe = useCallback(
    (listener: () => void) => scope.adapters.clock.addChangeListener(listener),
    [scope]
  );
  return useSyncExternalStore(subscribe, () => getToday(scope));
}
