import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Card, FormBody } from '@/components/ui';
import type { Grow } from '@/domain/grow';
import { buildRoomFormSchema } from '@/domain/roomForms';
import { useResizeRoom } from '@/hooks/room/useRoomMutations';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { RoomSizeFields } from './RoomSizeFields';
import { SaveButton } from './SaveButton';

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
    <FormProvider {...form}>
      <FormBody
        footer={
          <SaveButton
            label={t('room.size.save')}
            isSaved={resizeRoom.isSuccess}
            onPress={form.handleSubmit(({ room }) => resizeRoom.mutate(room))}
          />
        }
      >
        <Card>
          <RoomSizeFields setting={grow.setting} />
          <AppText variant="caption" color="muted">
            {t('room.size.hint')}
          </AppText>
        </Card>
      </FormBody>
    </FormProvider>
  );
}
