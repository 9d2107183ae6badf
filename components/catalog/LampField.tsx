import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '@/components/ui';
import { formatLampTitle, type LampSpecification } from '@/domain/room/room';
import { useFormatter } from '@/hooks/useFormatter';
import { LampPickerSheet } from './LampPickerSheet';

interface LampFieldProps {
  lamp: LampSpecification;
  onChange: (lamp: LampSpecification) => void;
}

export function LampField({ lamp, onChange }: LampFieldProps) {
  const { t } = useTranslation();
  const { formatLampRating } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectLamp(selectedLamp: LampSpecification): void {
    onChange(selectedLamp);
    setIsPickerOpen(false);
  }

  return (
    <>
      <PickerField
        label={t('growEditor.lamp')}
        value={formatLampTitle(lamp)}
        hint={formatLampRating(lamp)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <LampPickerSheet
          lamp={lamp}
          onSelect={selectLamp}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
