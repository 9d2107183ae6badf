import { useTranslation } from 'react-i18next';
import { AccountCard } from '@/components/settings/AccountCard';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { PreferenceSettings } from '@/components/settings/PreferenceSettings';
import { Screen, ScrollBody, TabHeader } from '@/components/ui';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Settings')} />
      <ScrollBody>
        <AccountCard />
        <PreferenceSettings />
        <AccountSettings />
      </ScrollBody>
    </Screen>
  );
}
