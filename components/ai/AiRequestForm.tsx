import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppButton,
  ControlsDisabledContext,
  FormBody,
  Row,
} from '@/components/ui';
import { isRetryable } from '@/domain/ai/aiFailure';
import type { AiRequest } from '@/hooks/ai/useAiRequest';
import { AiFailureNotice } from './AiFailureNotice';
import { AiGuard } from './AiGuard';

interface AiRequestFormProps extends PropsWithChildren {
  feature: 'doctor' | 'import';
  request: AiRequest;
}

/** A form whose footer sends `request`, cancels it, and explains its failure. */
export function AiRequestForm({
  feature,
  request: { isPending, failure, submitForm, cancelRequest },
  children,
}: AiRequestFormProps) {
  const { t } = useTranslation();
  const isRetry = failure && failure !== 'offline' && isRetryable(failure);
  const idleLabel = t(isRetry ? 'common.retry' : `ai.${feature}.send`);
  const footer = (
    <AiGuard feature={feature}>
      {failure && <AiFailureNotice failure={failure} />}
      <Row gap="sm">
        {isPending && (
          <AppButton
            variant="tonal"
            label={t('common.cancel')}
            onPress={cancelRequest}
          />
        )}
        <AppButton
          fill
          icon="sparkles"
          label={isPending ? t(`ai.${feature}.sending`) : idleLabel}
          isLoading={isPending}
          onPress={submitForm}
        />
      </Row>
    </AiGuard>
  );
  return (
    <FormBody footer={footer}>
      <ControlsDisabledContext value={isPending}>
        {children}
      </ControlsDisabledContext>
    </FormBody>
  );
}
