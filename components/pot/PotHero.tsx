import { useTranslation } from 'react-i18next';
import { StageIllustration } from '@/components/illustrations/StageIllustration';
import { AppText, Column, HeroCard, Row } from '@/components/ui';
import type { Grow } from '@/domain/grows/grow';
import type { DayPlan } from '@/domain/plan/dayPlan';
import type { Pot } from '@/domain/room/room';
import { useGrowLabels } from '@/hooks/grows/useGrowLabels';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/formatter';

/** A longer plant name is set in smaller type. */
const MAX_TITLE_LENGTH = 14;

interface PotHeroProps {
  grow: Grow;
  pot: Pot;
  dayPlan: DayPlan;
}

export function PotHero({ grow, pot, dayPlan }: PotHeroProps) {
  const { t } = useTranslation();
  const { formatPotName } = useFormatter();
  const labels = useGrowLabels(grow, dayPlan);
  return (
    <HeroCard hasGlow>
      <Row gap="sm">
        <Column fill>
          <AppText variant="overline" color="onHeroMuted">
            {joinDetails(labels.day, labels.stage)}
          </AppText>
          <AppText
            variant={
              pot.plantName.length > MAX_TITLE_LENGTH ? 'section' : 'title'
            }
            color="onHero"
          >
            {pot.plantName || formatPotName(pot)}
          </AppText>
          <AppText color="onHeroMuted">
            {joinDetails(
              grow.strain?.name ?? t('room.pot.unknownStrain'),
              t(`common.mediums.${grow.medium}`)
            )}
          </AppText>
        </Column>
        <StageIllustration stage={dayPlan.progress.stage} size={88} />
      </Row>
    </HeroCard>
  );
}
