import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StageIllustration } from '@/components/illustrations/StageIllustration';
import { AppButton, AppText, Column, HeroCard, Row } from '@/components/ui';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { PremiumFeature } from './FeatureRow';

interface PremiumUpsellProps {
  feature: PremiumFeature;
}

/** A card that presents `feature` and links to the paywall. */
export function PremiumUpsell({ feature }: PremiumUpsellProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  return (
    <HeroCard hasGlow={!isNarrow}>
      <Row gap="sm">
        <Column fill gap="xs">
          <AppText variant="overline" color="accent">
            {t('billing.upsell.overline')}
          </AppText>
          <AppText variant="value" color="onHero" role="heading">
            {t(`billing.upsell.titles.${feature}`)}
          </AppText>
        </Column>
        {!isNarrow && <StageIllustration stage="vegetative" size={92} />}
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
