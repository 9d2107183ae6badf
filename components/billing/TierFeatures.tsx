import { useTranslation } from 'react-i18next';
import { ListCard, SectionHeader } from '@/components/ui';
import type { PaidTier } from '@/domain/billing/entitlement';
import { FeatureRow, PREMIUM_FEATURES } from './FeatureRow';

interface TierFeaturesProps {
  tier: PaidTier;
}

export function TierFeatures({ tier }: TierFeaturesProps) {
  const { t } = useTranslation();
  const isPremium = tier === 'premium';
  const premiumRows = PREMIUM_FEATURES.map(feature => (
    <FeatureRow key={feature} feature={feature} isLocked={!isPremium} />
  ));
  return (
    <>
      <SectionHeader
        title={t('billing.included', { tier: t(`billing.tiers.${tier}`) })}
      />
      <ListCard>
        <FeatureRow feature="plan" />
        {isPremium && premiumRows}
        <FeatureRow feature="journal" />
        <FeatureRow feature="room" />
        <FeatureRow feature="tools" />
        {!isPremium && premiumRows}
      </ListCard>
    </>
  );
}
