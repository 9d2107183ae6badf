import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledNumberField } from '@/components/forms/ControlledNumberField';
import { ChoiceField } from '@/components/ui';
import { NUMBER_RULES } from '@/domain/limits';
import { POT_SHAPES } from '@/domain/room/room';
import { POT_SIZE_RULE, type ContainerInput } from '@/domain/room/roomForms';

interface ContainerFieldsProps {
  volumeLabel: string;
  volumeHint: string | undefined;
}

/** Edits `container` of the enclosing form. */
export function ContainerFields({
  volumeLabel,
  volumeHint,
}: ContainerFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<{ container: ContainerInput }>();
  const { field: shape } = useController({ control, name: 'container.shape' });
  return (
    <>
      <ControlledNumberField
        control={control}
        name="container.volumeL"
        rule={NUMBER_RULES.potVolume}
        label={volumeLabel}
        hint={volumeHint}
      />
      <ChoiceField
        label={t('room.pot.shape')}
        options={POT_SHAPES}
        getLabel={option => t(`room.pot.shapes.${option}`)}
        value={shape.value}
        onChange={shape.onChange}
      />
      <ControlledNumberField
        control={control}
        name="container.sizeCm"
        rule={POT_SIZE_RULE}
        label={t(`room.pot.sizes.${shape.value}`)}
        hint={t('room.pot.sizeHint')}
      />
    </>
  );
}
