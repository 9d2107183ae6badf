import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditorForm } from '@/components/forms/EditorForm';
import { AppText, Card } from '@/components/ui';
import type { Grow } from '@/domain/grow';
import { buildRoomFormSchema } from '@/domain/roomForms';
import { useResizeRoom } from '@/hooks/room/useRoomMutations';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { RoomSizeFields } from './RoomSizeFields';

interface RoomFormProps {
  grow: Grow;
}

export function RoomForm({ grow }: RoomFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(buildRoomFormSchema(useUnitPreferences())),
    defaultValues: { room: grow.room },
    mode: 'onTouched',
  });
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
    </EditorForm>
  );
}
