import { useTranslation } from 'react-i18next';
import { AppText, Notice, StatTile, TileGrid } from '@/components/ui';
import type { ClimateTargets } from '@/domain/climate';
import type { LightPlan } from '@/domain/light';
import type { Range } from '@/domain/range';
import type { Stage } from '@/domain/stage';
import type { Quantity } from '@/domain/units';
import { useFormatter } from '@/hooks/useFormatter';

interface TargetTilesProps {
  stage: Stage;
  climate: ClimateTargets;
  light: LightPlan | null;
}

export function TargetTiles({ stage, climate, light }: TargetTilesProps) {
  const { t } = useTranslation();
  const { formatValue, formatQuantity, getUnitSymbol } = useFormatter();

  function buildValueProps(value: number | Range, quantity: Quantity) {
    return {
      value: formatValue(value, quantity),
      unit: getUnitSymbol(quantity),
    };
  }

  return (
    <>
      <TileGrid>
        <StatTile
          icon="thermometer-outline"
          tone="red"
          label={t('today.targets.temperature')}
          {...buildValueProps(climate.tempC, 'roundedTemperature')}
        />
        <StatTile
          icon="water-outline"
          tone="blue"
          label={t(
            stage === 'curing'
              ? 'today.targets.jarHumidity'
              : 'today.targets.humidity'
          )}
          {...buildValueProps(climate.rh, 'percent')}
        />
        {climate.vpd && (
          <StatTile
            icon="cloud-outline"
            tone="green"
            label={t('today.targets.vpd')}
            {...buildValueProps(climate.vpd, 'vpd')}
          />
        )}
        {light ? (
          <StatTile
            icon="sunny-outline"
            tone="amber"
            label={t('today.targets.light')}
            value={formatValue(light.hours, 'count')}
            unit={t('common.units.hours')}
          />
        ) : (
          <StatTile
            icon="moon-outline"
            tone="amber"
            label={t('today.targets.light')}
            value={t('today.targets.dark')}
          />
        )}
        {light && (
          <StatTile
            icon="resize-outline"
            tone="amber"
            label={t('today.targets.height')}
            {...buildValueProps(light.heightCm, 'roundedLength')}
          />
        )}
        {light?.dimmer && (
          <StatTile
            icon="options-outline"
            tone="amber"
            label={t('today.targets.dimmer')}
            {...buildValueProps(light.dimmer.dimmerPct, 'percent')}
          />
        )}
      </TileGrid>
      {light?.dimmer?.isTooWeak && (
        <Notice
          message={t('today.targets.lampTooWeak', {
            ppfd: formatQuantity(light.ppfd.min, 'ppfd'),
          })}
        />
      )}
      {light && climate.setPoint && (
        <AppText variant="caption" color="muted">
          {t('today.targets.setPoint', {
            temperature: formatQuantity(
              climate.setPoint.tempC,
              'roundedTemperature'
            ),
            humidity: formatQuantity(climate.setPoint.rh, 'percent'),
            ppfd: formatValue(light.ppfd, 'ppfd'),
          })}
        </AppText>
      )}
    </>
  );
}
