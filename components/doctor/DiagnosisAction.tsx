import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { AppButton } from '@/components/ui';
import type { DiagnosisDetails } from '@/database/ai/diagnosis.repository';
import { useSaveDiagnosisToJournal } from '@/hooks/ai/useDiagnoses';
import { useDiagnosisLabels } from '@/hooks/ai/useDiagnosisLabels';

interface DiagnosisActionProps {
  diagnosis: DiagnosisDetails;
}

/** The next step after a diagnosis: retake the photo, save the result, or see it in the journal. */
export function DiagnosisAction({ diagnosis }: DiagnosisActionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { potName, journalNote } = useDiagnosisLabels(diagnosis);
  const saveMutation = useSaveDiagnosisToJournal(diagnosis);
  const { growId, potId } = diagnosis;

  function retakePhoto(): void {
    navigation.goBack();
    navigation.navigate('NewDiagnosis', { growId, potId });
  }

  if (diagnosis.isInJournal) {
    return (
      <AppButton
        variant="tonal"
        icon="book-outline"
        label={t('ai.diagnosis.openJournal')}
        onPress={() =>
          navigation.navigate('Grow', { growId, section: 'journal' })
        }
      />
    );
  }
  return (
    <WriteGuard>
      {diagnosis.result.outcome === 'cannot_tell' ? (
        <AppButton
          icon="camera"
          label={t('ai.diagnosis.retake')}
          onPress={retakePhoto}
        />
      ) : (
        <AppButton
          label={
            potName
              ? t('ai.diagnosis.saveToPot', { pot: potName })
              : t('ai.diagnosis.saveToGrow')
          }
          isLoading={saveMutation.isPending}
          onPress={() => saveMutation.mutate(journalNote)}
        />
      )}
    </WriteGuard>
  );
}
