import Ionicons from '@expo/vector-icons/Ionicons';
import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorView, Screen } from '@/components/ui';
import { QueryCacheProvider } from '@/contexts/QueryCacheProvider';
import { useAppScope } from '@/contexts/ScopeContext';
import { restoreSession } from '@/services/auth/session.service';
import { useSessionStore } from '@/stores/session.store';
import { FONT_ASSETS } from '@/theme/typography';
import { AccountGuard } from './AccountGuard';
import { AuthNavigator } from './navigation/AuthNavigator';
import { RootNavigator } from './navigation/RootNavigator';

/** Restores the session behind the splash screen, then shows sign-in or the account. */
export function SessionGuard() {
  const { t } = useTranslation();
  const { adapters } = useAppScope();
  const accountId = useSessionStore(session => session.account?.id);
  const [areFontsLoaded, fontError] = useFonts({
    ...FONT_ASSETS,
    ...Ionicons.font,
  });
  const restoration = useQuery({
    queryKey: ['session'],
    queryFn: () => restoreSession(adapters).then(() => null),
    staleTime: Infinity,
    gcTime: 0,
  });
  const isReady =
    (areFontsLoaded || fontError !== null) && !restoration.isPending;

  // With an account, `AccountGuard` hides the splash screen.
  const shouldHideSplash = isReady && (restoration.isError || !accountId);

  useEffect(() => {
    if (shouldHideSplash) hideSplashScreen();
  }, [shouldHideSplash]);

  if (!isReady) return null;
  if (restoration.isError) {
    return (
      <Screen>
        <ErrorView
          message={t('errors.loadFailed')}
          onRetry={restoration.refetch}
        />
      </Screen>
    );
  }
  if (!accountId) return <AuthNavigator />;
  return (
    <QueryCacheProvider key={accountId}>
      <AccountGuard accountId={accountId}>
        <RootNavigator />
      </AccountGuard>
    </QueryCacheProvider>
  );
}
