import { useAppScope } from '@/contexts/ScopeContext';
import { useOpenUrl } from '../useOpenUrl';

/** Returns a function that opens the store's subscription page. */
export function useManageSubscription(): () => void {
  const { billing } = useAppScope().adapters;
  const openUrl = useOpenUrl();
  return () => openUrl(billing.managementUrl);
}
