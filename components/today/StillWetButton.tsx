import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton, AppText, Pill, Row, Sheet } from '@/components/ui';
import { toggleItem } from '@/domain/collections';
import type { Pot } from '@/domain/room/room';
import { usePostponeWatering } from '@/hooks/today/useTodayMutations';
import { useFormatter } from '@/hooks/useFormatter';

interface StillWetButtonProps {
  /** The pots that are due. With more than one, a sheet asks which are wet. */
  pots: Pot[];
}

export function StillWetButton({ pots }: StillWetButtonProps) {
  const { t } = useTranslation();
  const { formatPotName } = useFormatter();
  const postponeWatering = usePostponeWatering();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const potIds = pots.map(pot => pot.id);

  function postponePots(ids: string[]): void {
    setSelectedIds(null);
    postponeWatering.mutate(ids);
  }

  return (
    <>
      <AppButton
        fill
        variant="tonal"
        label={t('today.watering.stillWet')}
        onPress={() =>
          pots.length === 1 ? postponePots(potIds) : setSelectedIds(potIds)
        }
      />
      {selectedIds && (
        <Sheet
          title={t('today.watering.whichPots')}
          onClose={() => setSelectedIds(null)}
        >
          <AppText color="muted">{t('today.watering.stillWetHint')}</AppText>
          <Row gap="sm" wrap>
            {pots.map(pot => (
              <Pill
                key={pot.id}
                label={formatPotName(pot)}
                isSelected={selectedIds.includes(pot.id)}
                onPress={() => setSelectedIds(toggleItem(selectedIds, pot.id))}
              />
            ))}
          </Row>
          <AppButton
            label={t('today.watering.postpone')}
            isDisabled={selectedIds.length === 0}
            onPress={() => postponePots(selectedIds)}
          />
        </Sheet>
      )}
    </>
  );
}
