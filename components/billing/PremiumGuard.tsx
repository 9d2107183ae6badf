import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StageIllustration } from '@/components/illustrations/StageIllustration';
import {
  AppButton,
  AppText,
  Column,
  HeroCard,
  ListCard,
  Row,
  ScrollBody,
} from '@/components/ui';
import { useHasPremium } from '@/hooks/billing/useEntitlement';
import {
  FeatureRow,
  PREMIUM_FEATURES,
  type PremiumFeature,
} from './FeatureRow';

interface PremiumUpsellProps {
  feature: PremiumFeature;
}

/** A card that presents `feature` and links to the paywall. */
export function PremiumUpsell({ feature }: PremiumUpsellProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeroCard hasGlow>
      <Row gap="sm">
        <Column fill gap="xs">
          <AppText variant="overline" color="accent">
            {t('billing.upsell.overline')}
          </AppText>
          <AppText variant="value" color="onHero" role="heading">
            {t(`billing.upsell.titles.${feature}`)}
          </AppText>
        </Column>
        <StageIllustration stage="vegetative" size={92} />
      </Row>
      <AppButton
        variant="accent"
        icon="sparkles"
        label={t('billing.upsell.action')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </HeroCard>
  );
}

export function PremiumFeatureList() {
  return (
    <ListCard>
      {PREMIUM_FEATURES.map(feature => (
        <FeatureRow key={feature} feature={feature} />
      ))}
    </ListCard>
  );
}

/** Wraps a screen's body, and shows the upsell in its place without Premium. */
export function PremiumGuard({
  feature,
  children,
}: PropsWithChildren<PremiumUpsellProps>) {
  if (useHasPremium()) return children;
  return (
    <ScrollBody>
      <PremiumUpsell feature={feature} />
      <PremiumFeatureList />
    </ScrollBody>
  );
}
