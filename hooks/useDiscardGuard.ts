import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmDialog } from '@/contexts/ConfirmDialogContext';

/**
 * Asks before a screen with unsaved edits closes, by any route.
 * Returns a function that closes it without asking, for use after a save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmDialog();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canClose =
      isSavedRef.current ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canClose) navigation.dispatch(data.action);
  });

  return () => {
    isSavedRef.current = true;
    navigation.goBack();
  };
}
