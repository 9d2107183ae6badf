import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { LampField } from '@/components/catalog/LampField';
import { ControlledNumberField } from '@/components/forms/ControlledNumberField';
import { EditorForm } from '@/components/forms/EditorForm';
import { AppButton, Card } from '@/components/ui';
import { buildDayPlan } from '@/domain/plan/dayPlan';
import type { LampSpecification } from '@/domain/room/room';
import {
  buildLampFormSchema,
  getDimmerRule,
  getLampHeightRule,
} from '@/domain/room/roomForms';
import { useEditLamp, useRemoveLamp } from '@/hooks/room/useRoomMutations';
import type { LampDetail } from '@/hooks/room/useRoomQueries';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { PositionFields } from './PositionFields';

export function LampForm({ state, lamp }: LampDetail) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const today = useToday();
  const { room } = state.grow;
  const [specification, setSpecification] = useState<LampSpecification>(lamp);
  const form = useForm({
    resolver: zodResolver(
      buildLampFormSchema(room, specification, useUnitPreferences())
    ),
    defaultValues: {
      heightCm: lamp.heightCm,
      dimmerPct: lamp.dimmerPct,
      position: { xCm: lamp.xCm, yCm: lamp.yCm },
    },
    mode: 'onTouched',
  });
  const closeEditor = useDiscardGuard(
    form.formState.isDirty || specification !== lamp
  );
  const editLamp = useEditLamp(lamp, specification, closeEditor);
  const removeLamp = useRemoveLamp(lamp, closeEditor);
  const isSaved = editLamp.isSuccess || removeLamp.isSuccess;
  const lamps = state.lamps.map(other =>
    other.id === lamp.id ? { ...lamp, ...specification } : other
  );
  const { light } = buildDayPlan({ ...state, lamps }, today, today);

  return (
    <EditorForm
      form={form}
      saveLabel={t('room.lamp.save')}
      isSaved={isSaved}
      onSave={editLamp.mutate}
    >
      <Card>
        <LampField lamp={specification} onChange={setSpecification} />
        <ControlledNumberField
          control={form.control}
          name="heightCm"
          rule={getLampHeightRule(room)}
          label={t('room.lamp.height')}
          hint={
            light
              ? t('room.lamp.suggestion', {
                  value: formatQuantity(light.heightCm, 'roundedLength'),
                })
              : undefined
          }
        />
        <ControlledNumberField
          control={form.control}
          name="dimmerPct"
          rule={getDimmerRule(specification)}
          label={t('room.lamp.dimmer')}
          hint={
            light?.dimmer
              ? t('room.lamp.suggestion', {
                  value: formatQuantity(light.dimmer.dimmerPct, 'percent'),
                })
              : undefined
          }
        />
      </Card>
      <PositionFields room={room} />
      <WriteGuard>
        <AppButton
          variant="destructive"
          icon="trash-outline"
          label={t('room.lamp.remove')}
          isDisabled={isSaved}
          onPress={removeLamp.mutate}
        />
      </WriteGuard>
    </EditorForm>
  );
}
