import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirmDialog } from '@/contexts/ConfirmDialogContext';
import { useAppScope } from '@/contexts/ScopeContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { signOut } from '@/services/auth/session.service';

/** Returns a function that asks for confirmation, then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const scope = useAppScope();
  const requestConfirmation = useConfirmDialog();
  const showSnackbar = useSnackbar();
  const { mutate } = useMutation({
    mutationFn: () => signOut(scope),
    onError: () => showSnackbar({ text: t('errors.unknown') }),
  });

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOut.title'),
      message: t('auth.signOut.message'),
      confirmLabel: t('auth.signOut.action'),
    });
    if (isConfirmed) mutate();
  };
}
