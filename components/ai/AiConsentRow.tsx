import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { useAiConsentLabel } from '@/hooks/ai/useAiConsent';

export function AiConsentRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="sparkles-outline"
      tone="violet"
      title={t('ai.consent.title')}
      subtitle={useAiConsentLabel()}
      onPress={() => navigation.navigate('AiConsent')}
    />
  );
}
