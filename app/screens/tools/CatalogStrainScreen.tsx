import { useTranslation } from 'react-i18next';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { CatalogHero } from '@/components/catalog/CatalogHero';
import { SourceNote } from '@/components/catalog/SourceNote';
import { StageIllustration } from '@/components/illustrations/StageIllustration';
import {
  AppButton,
  FooterBar,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionHeader,
  StatTile,
  StatusChip,
  TileGrid,
} from '@/components/ui';
import { buildStrainPreset } from '@/domain/catalog/strainPreset';
import { countDaysBetween } from '@/domain/localDate';
import { getLightTargets } from '@/domain/plan/light';
import { countStageDays } from '@/domain/plan/stagePlan';
import { ACTIVE_STAGES } from '@/domain/stage';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { STAGE_TONES } from '@/theme/stageTones';
import type { RootScreenProps } from '@/types/navigation';

export function CatalogStrainScreen({
  navigation,
  route,
}: RootScreenProps<'CatalogStrain'>) {
  const { strain } = route.params;
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatValue } = useFormatter();
  const preset = buildStrainPreset(strain, useToday());
  const { stagePlan } = preset.schedule;

  return (
    <Screen>
      <ScreenHeader title={t('tools.strains.detailTitle')} />
      <SubscriptionBanner />
      <ScrollBody>
        <CatalogHero
          overline={t(`common.photoperiods.${strain.type}`)}
          title={strain.name}
          summary={t(`tools.strains.typeSummaries.${strain.type}`)}
        >
          <StageIllustration stage="flowering" size={96} />
        </CatalogHero>
        <TileGrid maxColumnCount={2}>
          <StatTile
            icon="flower-outline"
            tone="violet"
            label={t('common.stages.flowering')}
            value={formatNumber(strain.floweringWeeks)}
            unit={t('tools.strains.weeks')}
          />
          <StatTile
            icon="resize-outline"
            tone="green"
            label={t('common.height')}
            value={t(`catalog.heightClasses.${strain.heightClass}`)}
          />
          <StatTile
            icon="cut-outline"
            tone="amber"
            label={t('tools.strains.toHarvest')}
            value={formatNumber(
              countDaysBetween(stagePlan.germination, stagePlan.drying)
            )}
            unit={t('common.units.days')}
          />
          <StatTile
            icon="sunny-outline"
            tone="amber"
            label={t('tools.strains.floweringLight')}
            value={formatValue(
              getLightTargets('flowering', strain.type).hours,
              'hours'
            )}
            unit={t('common.units.hours')}
          />
        </TileGrid>
        <SectionHeader title={t('tools.strains.plan')} />
        <ListCard>
          {ACTIVE_STAGES.map(stage => (
            <ListRow
              key={stage}
              title={t(`common.stages.${stage}`)}
              subtitle={formatDate(stagePlan[stage], 'medium')}
              leading={<StageIllustration stage={stage} size={36} />}
              trailing={
                <StatusChip
                  tone={STAGE_TONES[stage]}
                  label={t('common.dayCount', {
                    count: countStageDays(stagePlan, stage),
                  })}
                />
              }
            />
          ))}
        </ListCard>
        <SourceNote text={t('tools.strains.sourceNote')} />
      </ScrollBody>
      <FooterBar>
        <WriteGuard>
          <AppButton
            icon="add"
            label={t('tools.strains.startGrow')}
            onPress={() => navigation.navigate('GrowEditor', { preset })}
          />
        </WriteGuard>
      </FooterBar>
    </Screen>
  );
}
