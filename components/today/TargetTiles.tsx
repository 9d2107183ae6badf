import { useTranslation } from 'react-i18next';
import { LatestReading } from '@/components/journal/LatestReading';
import { AppText, Notice, StatTile, TileGrid } from '@/components/ui';
import type { Reading } from '@/domain/journal/trend';
import type { ClimateTargets } from '@/domain/plan/climate';
import type { LightPlan } from '@/domain/plan/light';
import type { Range } from '@/domain/range';
import type { Stage } from '@/domain/stage';
import type { Quantity } from '@/domain/units';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';

interface TargetTilesProps {
  stage: Stage;
  climate: ClimateTargets;
  light: LightPlan | null;
  reading: Reading | null;
}

export function TargetTiles({
  stage,
  climate,
  light,
  reading,
}: TargetTilesProps) {
  const { t } = useTranslation();
  const {
    formatValue,
    formatQuantity,
    formatDate,
    formatRelativeDate,
    getUnitSymbol,
  } = useFormatter();
  const today = useToday();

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
        >
          <LatestReading
            reading={reading}
            metric="tempC"
            target={climate.tempC}
          />
        </StatTile>
        <StatTile
          icon="water-outline"
          tone="blue"
          label={t(
            stage === 'curing'
              ? 'today.targets.jarHumidity'
              : 'today.targets.humidity'
          )}
          {...buildValueProps(climate.rh, 'percent')}
        >
          <LatestReading reading={reading} metric="rh" target={climate.rh} />
        </StatTile>
        {climate.vpd && (
          <StatTile
            icon="cloud-outline"
            tone="green"
            label={t('today.targets.vpd')}
            {...buildValueProps(climate.vpd, 'vpd')}
          >
            <LatestReading
              reading={reading}
              metric="vpd"
              target={climate.vpd}
            />
          </StatTile>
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
      {reading && (
        <AppText variant="caption" color="muted">
          {t('journal.latest.measuredAt', {
            date: formatRelativeDate(reading.date, today),
            time: formatDate(new Date(reading.loggedAt), 'time'),
          })}
        </AppText>
      )}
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
