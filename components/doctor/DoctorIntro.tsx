import { useTranslation } from 'react-i18next';
import { StageIllustration } from '@/components/illustrations/StageIllustration';
import { AppText, Column, HeroCard, Row } from '@/components/ui';

export function DoctorIntro() {
  const { t } = useTranslation();
  return (
    <HeroCard hasGlow>
      <Row gap="sm">
        <Column fill gap="xs">
          <AppText variant="value" color="onHero">
            {t('ai.doctor.headline')}
          </AppText>
          <AppText variant="caption" color="onHeroMuted">
            {t('ai.doctor.introduction')}
          </AppText>
        </Column>
        <StageIllustration stage="vegetative" size={104} />
      </Row>
    </HeroCard>
  );
}
