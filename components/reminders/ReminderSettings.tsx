import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TimePickerModal } from 'react-native-paper-dates';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { IconChip, SwitchRow } from '@/components/ui';
import { getReminderInstant, toReminderTime } from '@/domain/reminder';
import { useCanWrite } from '@/hooks/billing/useEntitlement';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/hooks/useLanguage';
import { useToday } from '@/hooks/useToday';
import { useSettingsStore } from '@/stores/settings.store';

export function ReminderSettings() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const language = useLanguage();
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
        <TimePickerModal
          visible
          use24HourClock
          locale={language}
          label={t('reminders.settings.time')}
          cancelLabel={t('common.cancel')}
          confirmLabel={t('common.done')}
          hours={instant.getHours()}
          minutes={instant.getMinutes()}
          onDismiss={() => setIsPickerOpen(false)}
          onConfirm={({ hours, minutes }) => {
            setIsPickerOpen(false);
            useSettingsStore.setState({
              reminderTime: toReminderTime(hours, minutes),
            });
          }}
        />
      )}
    </>
  );
}
