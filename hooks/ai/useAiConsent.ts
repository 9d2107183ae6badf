import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmDialog } from '@/contexts/ConfirmDialogContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { findQueuedMessage } from '@/database/ai/chat.repository';
import { withdrawAiConsent } from '@/services/ai/aiConsent.service';
import { useSettingsStore } from '@/stores/settings.store';
import { useHasPremium } from '../billing/useEntitlement';
import { useFormatter } from '../useFormatter';
import { useLocalMutation, type LocalMutation } from '../useLocalMutation';

export function useHasAiConsent(): boolean {
  return useSettingsStore(settings => settings.aiConsentAt !== null);
}

export function useCanUseAi(): boolean {
  const hasPremium = useHasPremium();
  return useHasAiConsent() && hasPremium;
}

/** "Allowed since 3 March 2027", or "Off. Nothing is sent." */
export function useAiConsentLabel(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const consentAt = useSettingsStore(settings => settings.aiConsentAt);
  return consentAt
    ? t('ai.consent.allowedSince', {
        date: formatDate(new Date(consentAt), 'full'),
      })
    : t('ai.consent.off');
}

/** For a control that opens an AI feature: the result opens the consent screen on top, if needed. */
export function useAiConsentPrompt(): () => void {
  const navigation = useNavigation();
  const hasConsent = useHasAiConsent();
  const hasPremium = useHasPremium();
  return () => {
    if (hasPremium && !hasConsent) navigation.navigate('AiConsent');
  };
}

/** Asks first when queued messages would be deleted. */
export function useWithdrawAiConsent(): LocalMutation<void> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmDialog();
  const showSnackbar = useSnackbar();
  return useLocalMutation({
    write: async scope => {
      const isConfirmed =
        findQueuedMessage(scope.database) === null ||
        (await requestConfirmation({
          title: t('ai.consent.withdrawTitle'),
          message: t('ai.consent.withdrawMessage'),
          confirmLabel: t('ai.consent.withdraw'),
          isDestructive: true,
        }));
      if (!isConfirmed) return;
      withdrawAiConsent(scope);
      showSnackbar({ text: t('ai.consent.withdrawn') });
    },
  });
}
