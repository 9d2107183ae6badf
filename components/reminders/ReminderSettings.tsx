import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { IconChip, SwitchRow, TimePicker } from '@/components/ui';
import {
  getReminderInstant,
  toReminderTime,
} from '@/domain/reminders/reminder';
import { useCanWrite } from '@/hooks/billing/useEntitlement';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { useSettingsStore } from '@/stores/settings.store';

export function ReminderSettings() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const canWrite = useCanWrite();
  const { isReminderEnabled, reminderTime } = useSettingsStore();
  const instant = getReminderInstant(useToday(), reminderTime);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SettingsGroup title={t('reminders.settings.title')}>
        <SwitchRow
          leading={<IconChip icon="notifications-outline" tone="amber" />}
          title={t('reminders.settings.daily')}
          subtitle={t(
            canWrite ? 'reminders.settings.hint' : 'reminders.settings.paused'
          )}
          value={isReminderEnabled}
          onChange={isEnabled =>
            useSettingsStore.setState({ isReminderEnabled: isEnabled })
          }
        />
        {isReminderEnabled && (
          <SettingsRow
            icon="time-outline"
            tone="blue"
            title={t('reminders.settings.time')}
            subtitle={formatDate(instant, 'time')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </SettingsGroup>
      {isPickerOpen && (
        <TimePicker
          label={t('reminders.settings.time')}
          value={instant}
          onChange={(hours, minutes) =>
            useSettingsStore.setState({
              reminderTime: toReminderTime(hours, minutes),
            })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
