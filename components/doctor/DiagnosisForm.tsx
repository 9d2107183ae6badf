import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AiRequestForm } from '@/components/ai/AiRequestForm';
import { SinglePhotoField } from '@/components/ai/SinglePhotoField';
import { Card, ChoiceField } from '@/components/ui';
import { diagnosisFormSchema } from '@/domain/ai/diagnosisForm';
import type { GrowState } from '@/domain/plan/dayPlan';
import { listCurrentPots } from '@/domain/room/room';
import { REGIONS } from '@/domain/settings';
import { useAiRequest } from '@/hooks/ai/useAiRequest';
import { useTemporaryFile } from '@/hooks/ai/useTemporaryFile';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { requestDiagnosis } from '@/services/ai/diagnosis.service';
import { useSettingsStore } from '@/stores/settings.store';

interface DiagnosisFormProps {
  growStates: GrowState[];
  defaultGrowState: GrowState;
  defaultPotId: string | null;
}

export function DiagnosisForm({
  growStates,
  defaultGrowState,
  defaultPotId,
}: DiagnosisFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPotName } = useFormatter();
  const [savedRegion] = useState(useSettingsStore.getState().region);
  const form = useForm({
    resolver: zodResolver(diagnosisFormSchema),
    defaultValues: {
      photo: null,
      growId: defaultGrowState.grow.id,
      pot:
        listCurrentPots(defaultGrowState.pots).find(
          ({ id }) => id === defaultPotId
        ) ?? null,
      region: savedRegion,
    },
  });
  const { control } = form;
  const photo = useController({ control, name: 'photo' });
  const growId = useController({ control, name: 'growId' });
  const pot = useController({ control, name: 'pot' });
  const region = useController({ control, name: 'region' });
  const growState =
    growStates.find(state => state.grow.id === growId.field.value) ??
    defaultGrowState;
  const pots = listCurrentPots(growState.pots);

  useTemporaryFile(photo.field.value?.uri);
  useTemporaryFile(photo.field.value?.thumbnailUri);
  const closeEditor = useDiscardGuard(photo.field.value !== null);
  const request = useAiRequest(form, requestDiagnosis, diagnosisId => {
    closeEditor();
    navigation.navigate('Diagnosis', { diagnosisId });
  });

  const regionCard = (
    <Card>
      <ChoiceField
        label={t('settings.region.title')}
        hint={t('settings.region.description')}
        error={region.fieldState.error && t('ai.doctor.regionRequired')}
        options={REGIONS}
        getLabel={option => t(`settings.region.labels.${option ?? 'none'}`)}
        value={region.field.value}
        onChange={region.field.onChange}
      />
    </Card>
  );

  return (
    <AiRequestForm feature="doctor" request={request}>
      <SinglePhotoField
        label={t('ai.doctor.addPhoto')}
        hint={t('ai.doctor.photoHint')}
        value={photo.field.value}
        onChange={photo.field.onChange}
        isInvalid={photo.fieldState.invalid}
      />
      {/* A saved region goes last: the grow decides the stage warnings, so it must be in view. */}
      {!savedRegion && regionCard}
      <Card>
        <ChoiceField
          label={t('ai.doctor.grow')}
          options={growStates}
          getLabel={option => option.grow.name}
          value={growState}
          onChange={option => {
            growId.field.onChange(option.grow.id);
            pot.field.onChange(null);
          }}
        />
        <ChoiceField
          label={t('ai.doctor.pot')}
          options={[null, ...pots]}
          getLabel={option =>
            option ? formatPotName(option) : t('ai.doctor.wholeGrow')
          }
          value={pots.find(({ id }) => id === pot.field.value?.id) ?? null}
          onChange={pot.field.onChange}
        />
      </Card>
      {savedRegion && regionCard}
    </AiRequestForm>
  );
}
