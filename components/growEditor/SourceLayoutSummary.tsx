import { useTranslation } from 'react-i18next';
import { AppText, IconChip, ListCard, ListRow } from '@/components/ui';
import type { SourceLayout } from '@/domain/grows/growForm';
import { useFormatter } from '@/hooks/useFormatter';

interface SourceLayoutSummaryProps {
  layout: SourceLayout;
  isIndoor: boolean;
}

/** Lists the room, pots and lamps that a new grow copies from an earlier one. */
export function SourceLayoutSummary({
  layout,
  isIndoor,
}: SourceLayoutSummaryProps) {
  const { t } = useTranslation();
  const { formatDimensions, formatLampRating, formatQuantity } = useFormatter();
  const volumesL = layout.pots.map(pot => pot.volumeL);
  return (
    <>
      <ListCard>
        <ListRow
          title={formatDimensions(layout.room.widthCm, layout.room.depthCm)}
          leading={<IconChip icon="scan-outline" tone="primary" />}
        />
        <ListRow
          title={t('common.potCount', { count: layout.pots.length })}
          subtitle={formatQuantity(
            { min: Math.min(...volumesL), max: Math.max(...volumesL) },
            'volume'
          )}
          leading={<IconChip icon="leaf-outline" tone="green" />}
        />
        {isIndoor &&
          layout.lamps.map(lamp => (
            <ListRow
              key={lamp.id}
              title={lamp.name || t('harvest.repeat.lamp')}
              subtitle={formatLampRating(lamp)}
              leading={<IconChip icon="bulb-outline" tone="amber" />}
            />
          ))}
      </ListCard>
      <AppText variant="caption" color="muted">
        {t('harvest.repeat.layoutNote')}
      </AppText>
    </>
  );
}
