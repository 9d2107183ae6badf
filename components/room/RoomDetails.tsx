import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  CollapsibleCard,
  Column,
  IconChip,
  ListCard,
  ListRow,
} from '@/components/ui';
import type { GrowState } from '@/domain/plan/dayPlan';
import type { LightPlan } from '@/domain/plan/light';
import { formatLampTitle } from '@/domain/room/room';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/formatter';
import { PotRow } from './PotRow';

interface RoomDetailsProps {
  state: GrowState;
  light: LightPlan | null;
}

/** What follows the pot list: the light target, lamps, the room's size and removed pots. */
export function RoomDetails({
  state: { grow, pots, lamps },
  light,
}: RoomDetailsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDimensions, formatQuantity } = useFormatter();
  const { id: growId, room, setting } = grow;
  const removedPots = pots.filter(pot => pot.removedOn !== null);
  return (
    <Column gap="md">
      {light && lamps.length > 0 && (
        <AppText variant="caption" color="muted">
          {t('room.light.note', { target: formatQuantity(light.ppfd, 'ppfd') })}
        </AppText>
      )}
      <ListCard>
        {lamps.map(lamp => (
          <ListRow
            key={lamp.id}
            title={formatLampTitle(lamp)}
            subtitle={t('room.lamp.summary', {
              height: formatQuantity(lamp.heightCm, 'roundedLength'),
              dimmer: formatQuantity(lamp.dimmerPct, 'percent'),
            })}
            leading={<IconChip icon="bulb-outline" tone="amber" />}
            onPress={() =>
              navigation.navigate('LampEditor', { growId, lampId: lamp.id })
            }
          />
        ))}
        <ListRow
          title={t(`room.size.titles.${setting}`)}
          subtitle={joinDetails(
            formatDimensions(room.widthCm, room.depthCm),
            setting === 'indoor' &&
              t('room.size.height', {
                height: formatQuantity(room.heightCm, 'roundedLength'),
              })
          )}
          leading={<IconChip icon="resize-outline" tone="primary" />}
          onPress={() => navigation.navigate('RoomEditor', { growId })}
        />
      </ListCard>
      {removedPots.length > 0 && (
        <CollapsibleCard
          title={t('room.removedPots')}
          summary={t('common.potCount', { count: removedPots.length })}
        >
          <Column>
            {removedPots.map(pot => (
              <PotRow key={pot.id} pot={pot} light={null} />
            ))}
          </Column>
        </CollapsibleCard>
      )}
    </Column>
  );
}
