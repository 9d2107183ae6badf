import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { EmptyView } from './EmptyView';
import { ErrorView } from './ErrorView';
import { LoadingView } from './LoadingView';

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
