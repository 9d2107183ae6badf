import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LampPickerSheet } from '@/components/catalog/LampPickerSheet';
import { ControlledNumberField } from '@/components/forms/ControlledNumberField';
import { Card, PickerField, Row, SectionHeader } from '@/components/ui';
import { getLampTitle } from '@/domain/lampForm';
import { NUMBER_RULES } from '@/domain/limits';
import type { LampSpecification } from '@/domain/room';
import {
  useGrowFormControl,
  useGrowFormField,
} from '@/hooks/grows/useGrowFormField';
import { useFormatter } from '@/hooks/useFormatter';

export function RoomFields() {
  const { t } = useTranslation();
  const { formatLampRating } = useFormatter();
  const control = useGrowFormControl();
  const { errors } = useFormState({ control });
  const [setting] = useGrowFormField('setting');
  const [lamp, setLamp] = useGrowFormField('lamp');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isIndoor = setting === 'indoor';

  function selectLamp(selectedLamp: LampSpecification): void {
    setLamp(selectedLamp);
    setIsPickerOpen(false);
  }

  return (
    <>
      <SectionHeader title={t(`growEditor.room.${setting}`)} />
      <Card>
        <Row gap="sm" align="flex-start">
          <ControlledNumberField
            fill
            control={control}
            name="room.widthCm"
            rule={NUMBER_RULES.roomSide}
            label={t('common.width')}
          />
          <ControlledNumberField
            fill
            control={control}
            name="room.depthCm"
            rule={NUMBER_RULES.roomSide}
            label={t('common.depth')}
          />
          {(isIndoor || errors.room?.heightCm) && (
            <ControlledNumberField
              fill
              control={control}
              name="room.heightCm"
              rule={NUMBER_RULES.roomHeight}
              label={t('common.height')}
            />
          )}
        </Row>
        <Row gap="sm" align="flex-start">
          <ControlledNumberField
            fill
            control={control}
            name="potCount"
            rule={NUMBER_RULES.potCount}
            label={t('growEditor.potCount')}
          />
          <ControlledNumberField
            fill
            control={control}
            name="potVolumeL"
            rule={NUMBER_RULES.potVolume}
            label={t('growEditor.potVolume')}
          />
        </Row>
        {isIndoor && (
          <PickerField
            label={t('growEditor.lamp')}
            value={getLampTitle(lamp)}
            hint={formatLampRating(lamp)}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </Card>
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
