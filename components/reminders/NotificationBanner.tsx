import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui';
import { useAppScope } from '@/contexts/ScopeContext';
import { useIsReminderActive } from '@/hooks/reminders/useIsReminderActive';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import { SPACING } from '@/theme/metrics';

/** Goes under a screen's header, and shows while the system blocks the reminder. */
export function NotificationBanner() {
  const { t } = useTranslation();
  const { notifier } = useAppScope().adapters;
  const isReminderActive = useIsReminderActive();
  const { data: permission } = useNotificationPermission();
  if (!isReminderActive || permission !== 'denied') return null;
  return (
    <View style={styles.banner}>
      <Notice
        icon="notifications-off-outline"
        message={t('reminders.denied.message')}
        action={{
          label: t('reminders.denied.action'),
          onPress: () => void notifier.openSystemSettings(),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
