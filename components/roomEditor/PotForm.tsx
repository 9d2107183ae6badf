import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledTextField } from '@/components/forms/ControlledTextField';
import { EditorForm } from '@/components/forms/EditorForm';
import { Card } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import type { GrowState } from '@/domain/plan/dayPlan';
import type { Pot } from '@/domain/room/room';
import { buildPotFormSchema, toContainerInput } from '@/domain/room/roomForms';
import { useSavePot } from '@/hooks/room/useRoomMutations';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { ContainerFields } from './ContainerFields';
import { PositionFields } from './PositionFields';

interface PotFormProps {
  state: GrowState;
  /** Undefined adds a pot like the grow's newest one. */
  pot: Pot | undefined;
}

export function PotForm({ state: { grow, pots }, pot }: PotFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(buildPotFormSchema(grow.room, useUnitPreferences())),
    defaultValues: {
      plantName: pot?.plantName ?? '',
      container: toContainerInput(pot ?? pots.at(-1)),
      position: pot ? { xCm: pot.xCm, yCm: pot.yCm } : null,
    },
    mode: 'onTouched',
  });
  const savePot = useSavePot(
    grow.id,
    pot,
    useDiscardGuard(form.formState.isDirty)
  );

  return (
    <EditorForm
      form={form}
      saveLabel={t('room.pot.save')}
      isSaved={savePot.isSuccess}
      onSave={savePot.mutate}
    >
      <Card>
        <ControlledTextField
          control={form.control}
          name="plantName"
          characterLimit={MAX_NAME_LENGTH}
          label={t('room.pot.plantName')}
          placeholder={t('common.optional')}
        />
        <ContainerFields
          volumeLabel={t('room.pot.volume')}
          volumeHint={pot && t('room.pot.volumeHint')}
        />
      </Card>
      {pot && <PositionFields room={grow.room} />}
    </EditorForm>
  );
}
