import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, PickerField } from '@/components/ui';
import { listCurrentPots, type Pot } from '@/domain/room/room';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/formatter';

interface TaskPotFieldProps {
  pots: Pot[];
  /** Null for the whole grow. */
  potId: string | null;
  onChange: (potId: string | null) => void;
}

export function TaskPotField({ pots, potId, onChange }: TaskPotFieldProps) {
  const { t } = useTranslation();
  const { formatPotName } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const selectedPot = pots.find(pot => pot.id === potId) ?? null;
  const getLabel = (pot: Pot | null) =>
    pot
      ? joinDetails(formatPotName(pot), pot.plantName)
      : t('journal.wholeGrow');

  return (
    <>
      <PickerField
        label={t('customTasks.form.pot')}
        value={getLabel(selectedPot)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={t('customTasks.form.pot')}
          options={[null, ...listCurrentPots(pots)]}
          value={selectedPot}
          getLabel={getLabel}
          onChange={pot => onChange(pot?.id ?? null)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
