import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppIconButton } from '@/components/ui';
import { useAiConsentPrompt } from '@/hooks/ai/useAiConsent';

interface ChatButtonProps {
  growId: string;
}

export function ChatButton({ growId }: ChatButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const promptForConsent = useAiConsentPrompt();

  function openChat(): void {
    navigation.navigate('Chat', { growId });
    promptForConsent();
  }

  return (
    <AppIconButton
      icon="chatbubble-ellipses-outline"
      label={t('ai.chat.open')}
      onPress={openChat}
    />
  );
}
