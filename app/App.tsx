import { preventAutoHideAsync } from 'expo-splash-screen';
import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AppThemeProvider } from '@/contexts/AppThemeContext';
import { ConfirmDialogProvider } from '@/contexts/ConfirmDialogContext';
import { CurrencyContext } from '@/contexts/CurrencyContext';
import { QueryCacheProvider } from '@/contexts/QueryCacheProvider';
import { AppScopeContext } from '@/contexts/ScopeContext';
import { SnackbarProvider } from '@/contexts/SnackbarContext';
import { useLanguageSync } from '@/hooks/useLanguage';
import { i18n } from '@/locales/i18n';
import type { Adapters } from '@/services/adapters/adapters';
import { createAppScope } from '@/services/auth/session.service';
import { ErrorBoundary } from './ErrorBoundary';
import { SessionGuard } from './SessionGuard';

void preventAutoHideAsync();

interface AppProps {
  adapters: Adapters;
}

export function App({ adapters }: AppProps) {
  const scope = useMemo(() => createAppScope(adapters), [adapters]);
  useLanguageSync();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <AppScopeContext value={scope}>
              <CurrencyContext value={adapters.currency}>
                <AppThemeProvider>
                  <ErrorBoundary crashReporter={adapters.crashReporter}>
                    <SnackbarProvider>
                      <ConfirmDialogProvider>
                        <QueryCacheProvider>
                          <SessionGuard />
                        </QueryCacheProvider>
                      </ConfirmDialogProvider>
                    </SnackbarProvider>
                  </ErrorBoundary>
                </AppThemeProvider>
              </CurrencyContext>
            </AppScopeContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
