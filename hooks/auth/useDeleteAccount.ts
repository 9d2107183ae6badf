import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirmDialog } from '@/contexts/ConfirmDialogContext';
import { useAccountScope } from '@/contexts/ScopeContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { deleteAccount } from '@/services/auth/accountDeletion.service';
import { useErrorMessage } from '../useErrorMessage';

interface AccountDeletion {
  /** Asks for confirmation first. */
  deleteAccount: () => Promise<void>;
  isDeleting: boolean;
}

export function useDeleteAccount(): AccountDeletion {
  const { t } = useTranslation();
  const scope = useAccountScope();
  const requestConfirmation = useConfirmDialog();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending } = useMutation({
    mutationFn: () => deleteAccount(scope),
    onSuccess: () => showSnackbar({ text: t('settings.deleteAccount.done') }),
    onError: error => showSnackbar({ text: getErrorMessage(error) }),
  });

  async function confirmDeletion(): Promise<void> {
    if (isPending) return;
    const isConfirmed = await requestConfirmation({
      title: t('settings.deleteAccount.title'),
      message: t('settings.deleteAccount.message'),
      confirmLabel: t('settings.deleteAccount.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { deleteAccount: confirmDeletion, isDeleting: isPending };
}
