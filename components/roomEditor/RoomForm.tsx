import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditorForm } from '@/components/forms/EditorForm';
import { AppText, Card } from '@/components/ui';
import type { GrowState } from '@/domain/plan/dayPlan';
import { buildRoomFormSchema } from '@/domain/room/roomForms';
import { useResizeRoom } from '@/hooks/room/useRoomMutations';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { RoomPreview } from './RoomPreview';
import { RoomSizeFields } from './RoomSizeFields';

interface RoomFormProps {
  state: GrowState;
}

export function RoomForm({ state }: RoomFormProps) {
  const { t } = useTranslation();
  const { grow } = state;
  const schema = buildRoomFormSchema(useUnitPreferences());
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { room: grow.room },
    mode: 'onTouched',
  });
  const { data: validValues } = schema.safeParse(
    useWatch({ control: form.control })
  );
  const resizeRoom = useResizeRoom(
    grow.id,
    useDiscardGuard(form.formState.isDirty)
  );

  return (
    <EditorForm
      form={form}
      saveLabel={t('room.size.save')}
      isSaved={resizeRoom.isSuccess}
      onSave={({ room }) => resizeRoom.mutate(room)}
    >
      <Card>
        <RoomSizeFields setting={grow.setting} />
        <AppText variant="caption" color="muted">
          {t('room.size.hint')}
        </AppText>
      </Card>
      <RoomPreview state={state} room={validValues?.room ?? grow.room} />
    </EditorForm>
  );
}
