import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { useAiConsentLabel } from '@/hooks/ai/useAiConsent';

export function AiSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsGroup title={t('ai.settingsGroup')}>
      <SettingsRow
        icon="sparkles-outline"
        tone="violet"
        title={t('ai.consent.title')}
        subtitle={useAiConsentLabel()}
        onPress={() => navigation.navigate('AiConsent')}
      />
    </SettingsGroup>
  );
}
