import { useQuery } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton, ErrorView, LoadingView, Screen } from '@/components/ui';
import { AccountScopeContext, useAppScope } from '@/contexts/ScopeContext';
import { SchemaTooNewError } from '@/database/connection';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { openAccountScope } from '@/services/accountScope';

interface AccountGuardProps extends PropsWithChildren {
  accountId: string;
}

/** Renders `children` once the account's settings and database are open. */
export function AccountGuard({ accountId, children }: AccountGuardProps) {
  const { t } = useTranslation();
  const appScope = useAppScope();
  const signOut = useSignOut();
  const {
    data: scope,
    error,
    isError,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['accountScope', accountId],
    queryFn: () => openAccountScope(appScope, accountId),
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });

  // Any earlier frame would lack the account's theme and language.
  useEffect(() => {
    if (!isPending) hideSplashScreen();
  }, [isPending]);

  if (scope)
    return <AccountScopeContext value={scope}>{children}</AccountScopeContext>;
  return (
    <Screen>
      {isError ? (
        <ErrorView
          title={t('errors.database.title')}
          message={t(
            error instanceof SchemaTooNewError
              ? 'errors.database.tooNew'
              : 'errors.database.message'
          )}
          onRetry={refetch}
        >
          <AppButton
            variant="text"
            label={t('auth.signOut.action')}
            onPress={signOut}
          />
        </ErrorView>
      ) : (
        <LoadingView />
      )}
    </Screen>
  );
}
