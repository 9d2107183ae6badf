import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditorForm } from '@/components/forms/EditorForm';
import type { Grow } from '@/domain/grows/grow';
import {
  buildGrowFormSchema,
  buildNewGrowInput,
  IMPERIAL_LAYOUT_INPUT,
  toGrowFormInput,
  type GrowFormInput,
} from '@/domain/grows/growForm';
import { useSaveGrow } from '@/hooks/grows/useGrowMutations';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useToday } from '@/hooks/useToday';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { FeedingFields } from './FeedingFields';
import { PlantFields } from './PlantFields';
import { RoomFields } from './RoomFields';
import { ScheduleFields } from './ScheduleFields';

interface GrowFormProps {
  /** Null creates a grow. */
  grow: Grow | null;
  preset: Partial<GrowFormInput> | undefined;
}

export function GrowForm({ grow, preset }: GrowFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const preferences = useUnitPreferences();
  const form = useForm({
    resolver: zodResolver(buildGrowFormSchema(preferences)),
    defaultValues: {
      ...(grow ? toGrowFormInput(grow) : buildNewGrowInput(today)),
      ...(preferences.unitSystem === 'imperial' && IMPERIAL_LAYOUT_INPUT),
      ...preset,
    },
    mode: 'onTouched',
  });
  const closeEditor = useDiscardGuard(form.formState.isDirty);
  const saveGrow = useSaveGrow(grow, growId => {
    closeEditor();
    if (!grow) navigation.navigate('Grow', { growId });
  });

  return (
    <EditorForm
      form={form}
      saveLabel={t(grow ? 'growEditor.save' : 'growEditor.create')}
      isSaved={saveGrow.isSuccess}
      onSave={saveGrow.mutate}
    >
      <PlantFields />
      <FeedingFields />
      {!grow && <RoomFields />}
      <ScheduleFields isNewGrow={!grow} />
    </EditorForm>
  );
}
