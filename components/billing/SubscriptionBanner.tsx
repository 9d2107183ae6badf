import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui';
import { useCanWrite, useEntitlement } from '@/hooks/billing/useEntitlement';
import { useManageSubscription } from '@/hooks/billing/useManageSubscription';
import { SPACING } from '@/theme/metrics';
import { ReadOnlyNotice } from './ReadOnlyNotice';

/** Goes under the header of every screen that has a `WriteGuard`. It reports expiry and grace. */
export function SubscriptionBanner() {
  const { t } = useTranslation();
  const manageSubscription = useManageSubscription();
  const canWrite = useCanWrite();
  const isInGrace = useEntitlement().status === 'grace';
  if (canWrite && !isInGrace) return null;
  return (
    <View style={styles.banner}>
      {isInGrace ? (
        <Notice
          icon="card-outline"
          message={t('billing.grace.message')}
          action={{
            label: t('billing.grace.action'),
            onPress: manageSubscription,
          }}
        />
      ) : (
        <ReadOnlyNotice />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
