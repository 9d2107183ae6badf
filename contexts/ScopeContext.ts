import { createContext } from 'react';
import type { AccountScope, AppScope } from '@/services/accountScope';
import { useRequiredContext } from './useRequiredContext';

export const AppScopeContext = createContext<AppScope | null>(null);
export const AccountScopeContext = createContext<AccountScope | null>(null);

export function useAppScope(): AppScope {
  return useRequiredContext(AppScopeContext, 'AppScopeContext');
}

/** Available on the screens behind sign-in. */
export function useAccountScope(): AccountScope {
  return useRequiredContext(AccountScopeContext, 'AccountScopeContext');
}
