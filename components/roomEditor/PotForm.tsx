import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledTextField } from '@/components/forms/ControlledTextField';
import { Card, FormBody } from '@/components/ui';
import type { GrowState } from '@/domain/dayPlan';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import type { Pot } from '@/domain/room';
import { buildPotFormSchema, toContainerInput } from '@/domain/roomForms';
import { useSavePot } from '@/hooks/room/useRoomMutations';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { ContainerFields } from './ContainerFields';
import { PositionFields } from './PositionFields';
import { SaveButton } from './SaveButton';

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
    <FormProvider {...form}>
      <FormBody
        footer={
          <SaveButton
            label={t('room.pot.save')}
            isSaved={savePot.isSuccess}
            onPress={form.handleSubmit(savePot.mutate)}
          />
        }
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
      </FormBody>
    </FormProvider>
  );
}
