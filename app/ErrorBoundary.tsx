import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Translation } from 'react-i18next';
import { ErrorView, Screen } from '@/components/ui';
import type { CrashReporter } from '@/services/adapters/crashReporter';

interface ErrorBoundaryProps extends PropsWithChildren {
  crashReporter: CrashReporter;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
    hideSplashScreen();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <Translation>
          {t => (
            <ErrorView
              message={t('errors.crash')}
              onRetry={() => this.setState({ hasError: false })}
            />
          )}
        </Translation>
      </Screen>
    );
  }
}
