import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconChip, ListCard, ListRow } from '@/components/ui';
import type { GrowContext } from '@/domain/ai/growContext';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/formatter';
import type { ApiSchemas } from '@/types/api';

const SECTION_ICONS = {
  stage: { icon: 'calendar-outline', tone: 'green' },
  pots: { icon: 'leaf-outline', tone: 'green' },
  lamps: { icon: 'bulb-outline', tone: 'amber' },
  recipeWeek: { icon: 'flask-outline', tone: 'blue' },
  readings: { icon: 'pulse-outline', tone: 'violet' },
} as const;

type Measurement = number | null | undefined;

function isMeasured(value: Measurement): value is number {
  return typeof value === 'number';
}

interface GrowContextCardProps {
  context: GrowContext;
}

/** Shows every field of `context`, in the user's units. */
export function GrowContextCard({ context }: GrowContextCardProps) {
  const { t } = useTranslation();
  const {
    formatDate,
    formatPhAndEc,
    formatPotName,
    formatQuantity,
    formatReading,
  } = useFormatter();
  const { day, week, daysToHarvest, photoperiod, recipeWeek } = context;

  function formatTarget(
    min: Measurement,
    max: Measurement,
    quantity: 'ph' | 'ec'
  ): string | false {
    return (
      isMeasured(min) &&
      isMeasured(max) &&
      formatReading({ min, max }, quantity)
    );
  }

  function formatRecentReading(reading: ApiSchemas['ReadingContext']): string {
    const { potLabel, volumeL, tempC, rh, heightCm } = reading;
    const runoff = formatPhAndEc(reading.runoffPh, reading.runoffEc);
    return joinDetails(
      formatDate(reading.date, 'short'),
      potLabel && formatPotName({ label: potLabel }),
      isMeasured(volumeL) && formatQuantity(volumeL, 'volume'),
      formatPhAndEc(reading.ph, reading.ecIn),
      isMeasured(tempC) && formatQuantity(tempC, 'temperature'),
      isMeasured(rh) && formatQuantity(rh, 'percent'),
      isMeasured(heightCm) && formatQuantity(heightCm, 'length'),
      runoff && t('ai.context.runoff', { readings: runoff })
    );
  }

  function renderRow(section: keyof typeof SECTION_ICONS, lines: string[]) {
    return (
      <ListRow
        title={t(`ai.context.${section}`)}
        leading={
          <View style={styles.icon}>
            <IconChip {...SECTION_ICONS[section]} />
          </View>
        }
        subtitle={lines.filter(Boolean).join('\n') || t('ai.context.none')}
      />
    );
  }

  return (
    <ListCard>
      {renderRow('stage', [
        joinDetails(
          day < 1
            ? t('grows.startsIn', { count: 1 - day })
            : t('common.dayNumber', { day }),
          t('ai.stageWeek', {
            stage: t(`common.stages.${context.stage}`),
            week,
          }),
          daysToHarvest !== null &&
            t(
              daysToHarvest < 0
                ? 'ai.context.harvestOverdue'
                : 'ai.context.harvestIn',
              { count: Math.abs(daysToHarvest) }
            )
        ),
        joinDetails(
          t(`common.settings.${context.setting}`),
          t(`common.mediums.${context.medium}`),
          photoperiod && t(`common.photoperiods.${photoperiod}`)
        ),
      ])}
      {renderRow('pots', [
        joinDetails(
          ...context.pots.map(
            pot =>
              `${formatPotName(pot)} (${formatQuantity(pot.volumeL, 'volume')})`
          )
        ),
      ])}
      {renderRow(
        'lamps',
        context.lamps.map(lamp =>
          joinDetails(
            formatQuantity(lamp.watts, 'power'),
            formatQuantity(lamp.ppf, 'ppf'),
            t('ai.context.lampSetting', {
              height: formatQuantity(lamp.heightCm, 'roundedLength'),
              dimmer: formatQuantity(lamp.dimmerPct, 'percent'),
            })
          )
        )
      )}
      {renderRow(
        'recipeWeek',
        recipeWeek
          ? [
              recipeWeek.recipeName,
              joinDetails(
                ...recipeWeek.doses.map(
                  dose =>
                    `${dose.product} (${formatQuantity(dose.mlPerL, 'doseRate')})`
                ),
                formatTarget(recipeWeek.phMin, recipeWeek.phMax, 'ph'),
                formatTarget(recipeWeek.ecMin, recipeWeek.ecMax, 'ec')
              ),
            ]
          : []
      )}
      {renderRow('readings', context.recentReadings.map(formatRecentReading))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ icon: { alignSelf: 'flex-start' } });
