import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconChip, ListRow } from '@/components/ui';
import type { PotState } from '@/domain/plan/watering';
import type { PotLight } from '@/domain/room/potLight';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/locales/formatter';
import { LightReading } from './LightReading';

interface PotRowProps {
  pot: PotState;
  light: PotLight | null;
}

export function PotRow({ pot, light }: PotRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatPotName, formatQuantity, formatRelativeDate } = useFormatter();

  function formatStatus(): string {
    if (pot.removedOn)
      return t('room.potRow.removed', {
        date: formatRelativeDate(pot.removedOn, today),
      });
    return pot.lastWateredOn
      ? t('room.potRow.watered', {
          date: formatRelativeDate(pot.lastWateredOn, today),
        })
      : t('room.potRow.notWatered');
  }

  return (
    <ListRow
      title={joinDetails(formatPotName(pot), pot.plantName)}
      subtitle={joinDetails(
        formatQuantity(pot.volumeL, 'volume'),
        formatStatus()
      )}
      leading={
        <IconChip
          icon="leaf-outline"
          tone={pot.removedOn ? 'neutral' : 'green'}
        />
      }
      trailing={light ? <LightReading {...light} /> : undefined}
      onPress={() =>
        navigation.navigate('PotDetail', { growId: pot.growId, potId: pot.id })
      }
    />
  );
}
