import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { AppButton, FormBody } from '@/components/ui';
import type { Grow } from '@/domain/grow';
import {
  buildGrowFormSchema,
  buildNewGrowInput,
  IMPERIAL_LAYOUT_INPUT,
  toGrowFormInput,
  type GrowFormInput,
} from '@/domain/growForm';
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
  const closeAfterSave = useDiscardGuard(form.formState.isDirty);
  const saveGrow = useSaveGrow(grow, growId => {
    closeAfterSave();
    if (!grow) navigation.navigate('Grow', { growId });
  });

  return (
    <FormProvider {...form}>
      <FormBody
        footer={
          <WriteGuard>
            <AppButton
              label={t(grow ? 'growEditor.save' : 'growEditor.create')}
              isDisabled={saveGrow.isSuccess}
              onPress={form.handleSubmit(saveGrow.mutate)}
            />
          </WriteGuard>
        }
      >
        <PlantFields />
        <FeedingFields />
        {!grow && <RoomFields />}
        <ScheduleFields isNewGrow={!grow} />
      </FormBody>
    </FormProvider>
  );
}
