import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditorForm } from '@/components/forms/EditorForm';
import { Card, DateField, Notice } from '@/components/ui';
import { getLaterDate } from '@/domain/localDate';
import type { Pot } from '@/domain/room/room';
import { buildTransplantFormSchema } from '@/domain/room/roomForms';
import { useTransplantPot } from '@/hooks/room/useRoomMutations';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { ContainerFields } from './ContainerFields';

interface TransplantFormProps {
  pot: Pot;
}

export function TransplantForm({ pot }: TransplantFormProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const today = useToday();
  const minDate = pot.transplants.at(-1)?.date ?? null;
  // The last transplant lies ahead when the phone's clock was set back.
  const maxDate = getLaterDate(today, minDate ?? today);
  const form = useForm({
    resolver: zodResolver(buildTransplantFormSchema(useUnitPreferences())),
    defaultValues: {
      date: maxDate,
      container: { volumeL: null, shape: pot.shape, sizeCm: null },
    },
    mode: 'onTouched',
  });
  const { field: date } = useController({
    control: form.control,
    name: 'date',
  });
  const transplantPot = useTransplantPot(
    pot,
    useDiscardGuard(form.formState.isDirty)
  );

  return (
    <EditorForm
      form={form}
      saveLabel={t('room.transplant.save')}
      isSaved={transplantPot.isSuccess}
      onSave={transplantPot.mutate}
    >
      <Card>
        <ContainerFields
          volumeLabel={t('room.transplant.volume')}
          volumeHint={t('room.transplant.volumeHint', {
            label: pot.label,
            volume: formatQuantity(pot.volumeL, 'volume'),
          })}
        />
        <DateField
          label={t('room.transplant.date')}
          value={date.value}
          minDate={minDate}
          maxDate={maxDate}
          onChange={date.onChange}
        />
      </Card>
      <Notice tone="primary" message={t('room.transplant.note')} />
    </EditorForm>
  );
}
