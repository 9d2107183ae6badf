import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AiRequestForm } from '@/components/ai/AiRequestForm';
import { FeatureIntro } from '@/components/ai/FeatureIntro';
import { FILE_FIELD_HEIGHT } from '@/components/ai/FileField';
import { SinglePhotoField } from '@/components/ai/SinglePhotoField';
import { ControlledTextField } from '@/components/forms/ControlledTextField';
import { SpotIllustration } from '@/components/illustrations/SpotIllustration';
import { ChoiceField } from '@/components/ui';
import {
  CHART_SOURCE_KINDS,
  MAX_CHART_TEXT_LENGTH,
  recipeImportFormSchema,
} from '@/domain/ai/recipeImportForm';
import { useAiRequest } from '@/hooks/ai/useAiRequest';
import { useTemporaryFile } from '@/hooks/ai/useTemporaryFile';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { importRecipe } from '@/services/ai/recipeImport.service';
import { PdfField } from './PdfField';

export function RecipeImportForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(recipeImportFormSchema),
    defaultValues: { kind: 'photo', photo: null, pdf: null, text: '' },
  });
  const { control } = form;
  const kind = useController({ control, name: 'kind' });
  const photo = useController({ control, name: 'photo' });
  const pdf = useController({ control, name: 'pdf' });
  const text = useWatch({ control, name: 'text' });

  useTemporaryFile(photo.field.value?.uri);
  useTemporaryFile(photo.field.value?.thumbnailUri);
  useTemporaryFile(pdf.field.value?.uri);
  const closeEditor = useDiscardGuard(
    Boolean(photo.field.value || pdf.field.value || text)
  );
  const request = useAiRequest(form, importRecipe, chart => {
    closeEditor();
    navigation.navigate('RecipeEditor', {
      draft: { ...chart, source: 'ai_import' },
    });
  });

  return (
    <AiRequestForm feature="import" request={request}>
      <FeatureIntro feature="import">
        <SpotIllustration name="chart" size={96} />
      </FeatureIntro>
      <ChoiceField
        label={t('ai.import.source')}
        options={CHART_SOURCE_KINDS}
        getLabel={option => t(`ai.import.sources.${option}`)}
        value={kind.field.value}
        onChange={kind.field.onChange}
      />
      {kind.field.value === 'photo' && (
        <SinglePhotoField
          label={t('ai.import.addPhoto')}
          hint={t('ai.import.photoHint')}
          value={photo.field.value}
          onChange={photo.field.onChange}
          isInvalid={photo.fieldState.invalid}
        />
      )}
      {kind.field.value === 'pdf' && (
        <PdfField
          value={pdf.field.value}
          onChange={pdf.field.onChange}
          isInvalid={pdf.fieldState.invalid}
        />
      )}
      {kind.field.value === 'text' && (
        <ControlledTextField
          multiline
          control={control}
          name="text"
          label={t('ai.import.textLabel')}
          placeholder={t('ai.import.textPlaceholder')}
          characterLimit={MAX_CHART_TEXT_LENGTH}
          autoCorrect={false}
          style={styles.text}
        />
      )}
    </AiRequestForm>
  );
}

const styles = StyleSheet.create({ text: { height: FILE_FIELD_HEIGHT } });
