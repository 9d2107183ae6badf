import type { UseQueryResult } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SpotIllustration } from '@/components/illustrations/SpotIllustration';
import { useAppTheme } from '@/contexts/AppThemeContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { SPACING } from '@/theme/metrics';
import { AppButton } from './AppButton';
import { EmptyView } from './EmptyView';

export function LoadingView() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      size="large"
      color={colors.primary}
      style={styles.loading}
    />
  );
}

interface ErrorViewProps extends PropsWithChildren {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorView({
  title,
  message,
  onRetry,
  children,
}: ErrorViewProps) {
  const { t } = useTranslation();
  return (
    <EmptyView
      illustration={<SpotIllustration name="alert" size={156} />}
      title={title ?? t('errors.title')}
      message={message}
    >
      <AppButton icon="refresh" label={t('common.retry')} onPress={onRetry} />
      {children}
    </EmptyView>
  );
}

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data | null>, 'data' | 'error'> & {
    refetch: () => unknown;
  };
  /** Shown above the loading, error and missing states when `children` renders the header. */
  fallbackHeader?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, error or missing state. */
export function QueryView<Data>({
  query,
  fallbackHeader,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data, error, refetch } = query;
  if (!error && data !== undefined && data !== null) return children(data);

  return (
    <>
      {fallbackHeader}
      {error && (
        <ErrorView
          message={getErrorMessage(error, 'errors.loadFailed')}
          onRetry={refetch}
        />
      )}
      {!error && data === undefined && <LoadingView />}
      {!error && data === null && (
        <EmptyView
          icon="trash-outline"
          title={t('errors.missing.title')}
          message={t('errors.missing.message')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: SPACING.xl },
});
