import { useTranslation } from 'react-i18next';
import { useSnackbar } from '@/contexts/SnackbarContext';
import {
  deleteEntry,
  saveEntry,
  type EntryValues,
} from '@/services/entry.service';
import {
  useLocalMutation,
  useUndoableMutation,
  type LocalMutation,
} from '../useLocalMutation';

export function useSaveEntry(onSaved: () => void): LocalMutation<EntryValues> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return useLocalMutation({
    write: saveEntry,
    onSuccess: () => {
      showSnackbar({ text: t('journal.editor.saved') });
      onSaved();
    },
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
