import { useTranslation } from 'react-i18next';
import { StageIllustration } from '@/components/illustrations/StageIllustration';
import { AppText, Column, HeroCard, Row } from '@/components/ui';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useSessionStore } from '@/stores/session.store';

export function AccountCard() {
  const { t } = useTranslation();
  const email = useSessionStore(session => session.account?.email);
  const isNarrow = useIsNarrowLayout();
  return (
    <HeroCard hasGlow={!isNarrow}>
      <Row gap="xs">
        <Column fill gap="xs">
          <AppText variant="overline" color="onHeroMuted">
            {t('settings.signedInAs')}
          </AppText>
          <AppText variant="bodyStrong" color="onHero">
            {email}
          </AppText>
        </Column>
        {!isNarrow && <StageIllustration stage="vegetative" size={64} />}
      </Row>
    </HeroCard>
  );
}
