import { useTranslation } from 'react-i18next';
import { StageIllustration } from '@/components/illustrations/StageIllustration';
import { AppText, Column, HeroCard, Row } from '@/components/ui';
import type { Stage } from '@/domain/stage';

interface OnboardingHeroProps {
  /** The plant grows with each step of onboarding. */
  stage: Stage;
  title: string;
  message: string;
}

export function OnboardingHero({ stage, title, message }: OnboardingHeroProps) {
  const { t } = useTranslation();
  return (
    <HeroCard hasGlow>
      <Row gap="sm">
        <Column fill gap="xs">
          <AppText variant="overline" color="accent">
            {t('common.appName')}
          </AppText>
          <AppText variant="title" color="onHero" role="heading">
            {title}
          </AppText>
        </Column>
        <StageIllustration stage={stage} size={92} />
      </Row>
      <AppText color="onHeroMuted">{message}</AppText>
    </HeroCard>
  );
}
