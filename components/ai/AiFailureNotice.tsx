import { useTranslation } from 'react-i18next';
import { Notice, type IconName } from '@/components/ui';
import type { AiFailure } from '@/domain/ai/aiFailure';

/** The failures that pass with time. They are amber, and all others red. */
const WARNING_ICONS: Partial<Record<AiFailure, IconName>> = {
  offline: 'cloud-offline-outline',
  ai_quota_exceeded: 'hourglass-outline',
  model_not_configured: 'construct-outline',
};

interface AiFailureNoticeProps {
  failure: AiFailure;
  onRetry?: (() => void) | undefined;
}

export function AiFailureNotice({ failure, onRetry }: AiFailureNoticeProps) {
  const { t } = useTranslation();
  const warningIcon = WARNING_ICONS[failure];
  return (
    <Notice
      tone={warningIcon ? 'amber' : 'red'}
      icon={warningIcon ?? 'alert-circle-outline'}
      title={t(`ai.failures.${failure}.title`)}
      message={t(`ai.failures.${failure}.message`)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
