import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { SpotIllustration } from '@/components/illustrations/SpotIllustration';
import { AppButton } from './AppButton';
import { EmptyView } from './EmptyView';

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
