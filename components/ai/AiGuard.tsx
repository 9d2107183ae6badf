import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { PremiumFeature } from '@/components/billing/FeatureRow';
import { PremiumUpsell } from '@/components/billing/PremiumUpsell';
import { ReadOnlyNotice } from '@/components/billing/ReadOnlyNotice';
import { AppButton, Card, IconChip, ListRow } from '@/components/ui';
import { useHasAiConsent } from '@/hooks/ai/useAiConsent';
import { useCanWrite, useHasPremium } from '@/hooks/billing/useEntitlement';

interface AiGuardProps extends PropsWithChildren {
  feature: PremiumFeature;
}

/** Wraps the controls that start an AI request. Without Premium or consent it says what is missing. */
export function AiGuard({ feature, children }: AiGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const hasPremium = useHasPremium();
  const hasConsent = useHasAiConsent();
  if (!canWrite) return <ReadOnlyNotice />;
  if (!hasPremium) return <PremiumUpsell feature={feature} />;
  if (hasConsent) return children;
  return (
    <Card gap="xs">
      <ListRow
        leading={<IconChip icon="shield-checkmark-outline" tone="violet" />}
        title={t('ai.guard.title')}
        subtitle={t('ai.guard.message')}
      />
      <AppButton
        label={t('ai.guard.action')}
        onPress={() => navigation.navigate('AiConsent')}
      />
    </Card>
  );
}
