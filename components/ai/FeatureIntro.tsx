import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Column, HeroCard, Row } from '@/components/ui';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

interface FeatureIntroProps extends PropsWithChildren {
  feature: 'doctor' | 'import';
}

/** Says what `feature` does. `children` is its illustration. */
export function FeatureIntro({ feature, children }: FeatureIntroProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  return (
    <HeroCard hasGlow={!isNarrow}>
      <Row gap="sm">
        <Column fill gap="xs">
          <AppText variant="value" color="onHero">
            {t(`ai.${feature}.headline`)}
          </AppText>
          <AppText variant="caption" color="onHeroMuted">
            {t(`ai.${feature}.introduction`)}
          </AppText>
        </Column>
        {!isNarrow && children}
      </Row>
    </HeroCard>
  );
}
