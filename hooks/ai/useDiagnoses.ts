import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  findDiagnosis,
  listDiagnoses,
  type DiagnosisDetails,
} from '@/database/ai/diagnosis.repository';
import type { Diagnosis } from '@/domain/ai/diagnosis';
import {
  removeDiagnosis,
  saveDiagnosisToJournal,
} from '@/services/ai/diagnosis.service';
import { useDeletionPrompt } from '../useDeletionPrompt';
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
  return useLocalMutation({
    write: (scope, note: string) =>
      saveDiagnosisToJournal(scope, diagnosis, note),
    getMessage: () => t('ai.diagnosis.saved'),
  });
}

/** Asks first, and closes the screen afterwards. */
export function useDeleteDiagnosis(diagnosis: Diagnosis): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const promptForDeletion = useDeletionPrompt();
  const { mutate } = useLocalMutation({
    write: scope => removeDiagnosis(scope, diagnosis),
    getMessage: () => t('ai.diagnosis.deleted'),
    onSuccess: navigation.goBack,
  });
  return () =>
    promptForDeletion({
      title: t('ai.diagnosis.deleteTitle'),
      message: t('ai.diagnosis.deleteMessage'),
      onConfirm: mutate,
    });
}
