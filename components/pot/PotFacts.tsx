import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LightReading } from '@/components/room/LightReading';
import { IconChip, ListCard, ListRow, QuantityText } from '@/components/ui';
import type { Grow } from '@/domain/grows/grow';
import type { DayPlan } from '@/domain/plan/dayPlan';
import { findNextWatering, type PotState } from '@/domain/plan/watering';
import { estimatePotLight } from '@/domain/room/potLight';
import type { Lamp } from '@/domain/room/room';
import { useFormatter } from '@/hooks/useFormatter';

interface PotFactsProps {
  grow: Grow;
  pot: PotState;
  lamps: Lamp[];
  dayPlan: DayPlan;
}

export function PotFacts({ grow, pot, lamps, dayPlan }: PotFactsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatQuantity, formatRelativeDate, formatValue } =
    useFormatter();
  const { date: today, stagePlan, light: lightPlan } = dayPlan;
  const watering = findNextWatering(grow, stagePlan, pot, today);
  const light = estimatePotLight(pot, lamps, lightPlan);
  const transplantLines = pot.transplants.map(({ date, previousVolumeL }) =>
    t('room.transplant.history', {
      date: formatDate(date, 'short'),
      volume: formatQuantity(previousVolumeL, 'volume'),
    })
  );

  return (
    <ListCard>
      {watering && (
        <ListRow
          title={t('room.pot.nextWatering')}
          subtitle={t('room.pot.due', {
            date: formatRelativeDate(watering.date, today),
          })}
          leading={<IconChip icon="water-outline" tone="blue" />}
          trailing={
            <QuantityText
              variant="section"
              value={watering.waterL}
              quantity="volume"
            />
          }
        />
      )}
      <ListRow
        title={t('room.pot.volume')}
        subtitle={
          transplantLines.join('\n') ||
          t(`room.pot.sizeSummaries.${pot.shape}`, {
            size: formatQuantity(pot.sizeCm, 'roundedLength'),
          })
        }
        leading={<IconChip icon="leaf-outline" tone="green" />}
        trailing={
          <QuantityText
            variant="section"
            value={pot.volumeL}
            quantity="volume"
          />
        }
      />
      {light && lightPlan && (
        <ListRow
          title={t('room.light.title')}
          subtitle={t('room.light.target', {
            target: formatValue(lightPlan.ppfd, 'ppfd'),
          })}
          leading={<IconChip icon="sunny-outline" tone="amber" />}
          trailing={<LightReading {...light} />}
        />
      )}
      <ListRow
        title={t('room.pot.photos')}
        leading={<IconChip icon="images-outline" tone="violet" />}
        onPress={() =>
          navigation.navigate('Gallery', { growId: grow.id, potId: pot.id })
        }
      />
    </ListCard>
  );
}
