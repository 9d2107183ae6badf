import { useTranslation } from 'react-i18next';
import {
  deleteEntry,
  saveEntry,
  type EntryValues,
} from '@/services/journal/entry.service';
import {
  useLocalMutation,
  useUndoableMutation,
  type LocalMutation,
} from '../useLocalMutation';

export function useSaveEntry(onSaved: () => void): LocalMutation<EntryValues> {
  const { t } = useTranslation();
  return useLocalMutation({
    write: saveEntry,
    getMessage: () => t('journal.editor.saved'),
    onSuccess: onSaved,
  });
}

export function useDeleteEntry(onDeleted: () => void): LocalMutation<string> {
  const { t } = useTranslation();
  return useUndoableMutation({
    write: deleteEntry,
    getMessage: () => t('journal.editor.deleted'),
    onSuccess: onDeleted,
  });
}
