import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledNumberField } from '@/components/forms/ControlledNumberField';
import { TileGrid } from '@/components/ui';
import type { GrowSetting } from '@/domain/grows/grow';
import { NUMBER_RULES } from '@/domain/limits';
import type { RoomInput } from '@/domain/room/roomForms';

interface RoomSizeFieldsProps {
  setting: GrowSetting;
}

/** Edits `room` of the enclosing form. */
export function RoomSizeFields({ setting }: RoomSizeFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<{ room: RoomInput }>();
  const { errors } = useFormState({ control });
  return (
    <TileGrid>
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
      {(setting === 'indoor' || errors.room?.heightCm) && (
        <ControlledNumberField
          fill
          control={control}
          name="room.heightCm"
          rule={NUMBER_RULES.roomHeight}
          label={t('common.height')}
        />
      )}
    </TileGrid>
  );
}
