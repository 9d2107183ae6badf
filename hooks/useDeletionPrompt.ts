import { useTranslation } from 'react-i18next';
import { useConfirmDialog } from '@/contexts/ConfirmDialogContext';

interface DeletionPrompt {
  title: string;
  message: string;
  onConfirm: () => void;
}

/** Returns a function that opens a dialog with a Delete button. */
export function useDeletionPrompt(): (prompt: DeletionPrompt) => Promise<void> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmDialog();
  return async ({ title, message, onConfirm }) => {
    const isConfirmed = await requestConfirmation({
      title,
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) onConfirm();
  };
}
