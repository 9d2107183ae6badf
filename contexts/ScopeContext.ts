import { createContext, use, type Context } from 'react';
import type { AccountScope, AppScope } from '@/services/accountScope';

export const AppScopeContext = createContext<AppScope | null>(null);
export const AccountScopeContext = createContext<AccountScope | null>(null);

function useScope<Scope>(
  context: Context<Scope | null>,
  contextName: string
): Scope {
  const scope = use(context);
  if (!scope) throw new Error(`${contextName} has no provider`);
  return scope;
}

export function useAppScope(): AppScope {
  return useScope(AppScopeContext, 'AppScopeContext');
}

/** Available on the screens behind sign-in. */
export function useAccountScope(): AccountScope {
  return useScope(AccountScopeContext, 'AccountScopeContext');
}
