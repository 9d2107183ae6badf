import { useTranslation } from 'react-i18next';
import { StageIllustration } from '@/components/illustrations/StageIllustration';
import { AppText, Column, HeroCard, Row } from '@/components/ui';
import { useSessionStore } from '@/stores/session.store';

export function AccountCard() {
  const { t } = useTranslation();
  const email = useSessionStore(session => session.account?.email);
  return (
    <HeroCard hasGlow>
      <Row gap="md">
        <Column fill gap="xs">
          <AppText variant="overline" color="onHeroMuted">
            {t('settings.signedInAs')}
          </AppText>
          <AppText variant="section" color="onHero" numberOfLines={2}>
            {email}
          </AppText>
        </Column>
        <StageIllustration stage="vegetative" size={64} />
      </Row>
    </HeroCard>
  );
}
