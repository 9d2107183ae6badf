import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/ui';
import { useAiConsentPrompt } from '@/hooks/ai/useAiConsent';

export function RecipeImportButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const promptForConsent = useAiConsentPrompt();

  function openImport(): void {
    navigation.navigate('RecipeImport');
    promptForConsent();
  }

  return (
    <AppButton
      variant="text"
      icon="sparkles-outline"
      label={t('ai.import.open')}
      onPress={openImport}
    />
  );
}
