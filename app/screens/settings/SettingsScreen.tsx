import { useTranslation } from 'react-i18next';
import { AiConsentRow } from '@/components/ai/AiConsentRow';
import { BackupSettings } from '@/components/backup/BackupSettings';
import { SubscriptionSettings } from '@/components/billing/SubscriptionSettings';
import { PhotoSettings } from '@/components/photos/PhotoSettings';
import { NotificationBanner } from '@/components/reminders/NotificationBanner';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { AccountCard } from '@/components/settings/AccountCard';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { PreferenceSettings } from '@/components/settings/PreferenceSettings';
import { Screen, ScrollBody, TabHeader } from '@/components/ui';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Settings')} />
      <NotificationBanner />
      <ScrollBody>
        <AccountCard />
        <SubscriptionSettings />
        <ReminderSettings />
        <PreferenceSettings />
        <PhotoSettings>
          <AiConsentRow />
        </PhotoSettings>
        <BackupSettings />
        <AccountSettings />
      </ScrollBody>
    </Screen>
  );
}
