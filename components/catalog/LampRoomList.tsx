import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconChip, ListCard, ListRow, Row, StatusChip } from '@/components/ui';
import type { CatalogLamp } from '@/domain/catalog/catalog';
import { calculateCoveragePct } from '@/domain/catalog/catalogFilters';
import type { Grow } from '@/domain/grows/grow';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

interface LampRoomListProps {
  lamp: CatalogLamp;
  grows: Grow[];
  onSelect?: (grow: Grow) => void;
}

/** How the footprint of `lamp` fits the room of each of `grows`. */
export function LampRoomList({ lamp, grows, onSelect }: LampRoomListProps) {
  const { t } = useTranslation();
  const { formatDimensions, formatQuantity } = useFormatter();
  const isNarrow = useIsNarrowLayout();
  return (
    <ListCard>
      {grows.map(grow => {
        const coveragePct = calculateCoveragePct(lamp, grow.room);
        return (
          <ListRow
            key={grow.id}
            title={grow.name}
            subtitle={formatDimensions(grow.room.widthCm, grow.room.depthCm)}
            leading={
              onSelect && !isNarrow && <IconChip icon="add" tone="primary" />
            }
            trailing={
              <Row style={styles.badge}>
                {coveragePct === null ? (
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
                )}
              </Row>
            }
            onPress={onSelect && (() => onSelect(grow))}
          />
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({ badge: { maxWidth: '50%' } });
