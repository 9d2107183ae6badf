import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirmDialog } from '@/contexts/ConfirmDialogContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import {
  findDiagnosis,
  listDiagnoses,
  type DiagnosisDetails,
} from '@/database/diagnosis.repository';
import type { Diagnosis } from '@/domain/diagnosis';
import {
  removeDiagnosis,
  saveDiagnosisToJournal,
} from '@/services/diagnosis.service';
import { useLocalMutation, type LocalMutation } from '../useLocalMutation';
import { useLocalQuery } from '../useLocalQuery';

export function useDiagnoses(): UseQueryResult<DiagnosisDetails[]> {
  return useLocalQuery(['diagnoses'], listDiagnoses);
}

export function useDiagnosis(
  diagnosisId: string
): UseQueryResult<DiagnosisDetails | null> {
  return useLocalQuery(['diagnosis', diagnosisId], database =>
    findDiagnosis(database, diagnosisId)
  );
}

/** Takes the entry's note. */
export function useSaveDiagnosisToJournal(
  diagnosis: Diagnosis
): LocalMutation<string> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return useLocalMutation({
    write: (scope, note: string) =>
      saveDiagnosisToJournal(scope, diagnosis, note),
    onSuccess: () => showSnackbar({ text: t('ai.diagnosis.saved') }),
  });
}

/** Asks first, and closes the screen afterwards. */
export function useDeleteDiagnosis(diagnosis: Diagnosis): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmDialog();
  const showSnackbar = useSnackbar();
  const { mutate } = useLocalMutation({
    write: scope => removeDiagnosis(scope, diagnosis),
    onSuccess: () => {
      showSnackbar({ text: t('ai.diagnosis.deleted') });
      navigation.goBack();
    },
  });
  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('ai.diagnosis.deleteTitle'),
      message: t('ai.diagnosis.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  };
}
