import { useTranslation } from 'react-i18next';
import { IconChip, ListCard, ListRow, StatusChip } from '@/components/ui';
import type { CatalogLamp } from '@/domain/catalog';
import { calculateCoveragePct } from '@/domain/catalogFilters';
import type { Grow } from '@/domain/grow';
import { useFormatter } from '@/hooks/useFormatter';

interface LampRoomListProps {
  lamp: CatalogLamp;
  grows: Grow[];
  onSelect?: (grow: Grow) => void;
}

/** How the footprint of `lamp` fits the room of each of `grows`. */
export function LampRoomList({ lamp, grows, onSelect }: LampRoomListProps) {
  const { t } = useTranslation();
  const { formatDimensions, formatQuantity } = useFormatter();
  return (
    <ListCard>
      {grows.map(grow => {
        const coveragePct = calculateCoveragePct(lamp, grow.room);
        return (
          <ListRow
            key={grow.id}
            title={grow.name}
            subtitle={formatDimensions(grow.room.widthCm, grow.room.depthCm)}
            leading={onSelect && <IconChip icon="add" tone="primary" />}
            trailing={
              coveragePct === null ? (
                <StatusChip
                  tone="amber"
                  icon="warning-outline"
                  label={t('tools.lamps.tooLarge')}
                />
              ) : (
                <StatusChip
                  tone="green"
                  icon="checkmark"
                  label={t('tools.lamps.coverage', {
                    share: formatQuantity(coveragePct, 'percent'),
                  })}
                />
              )
            }
            onPress={onSelect && (() => onSelect(grow))}
          />
        );
      })}
    </ListCard>
  );
}
