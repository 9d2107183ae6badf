import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { Icon, StatusChip } from '@/components/ui';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { Entitlement } from '@/domain/billing/entitlement';
import { useCheckout } from '@/hooks/billing/useCheckout';
import {
  useCanWrite,
  useEntitlement,
  useTrialDaysLeft,
} from '@/hooks/billing/useEntitlement';
import { useManageSubscription } from '@/hooks/billing/useManageSubscription';
import { useFormatter } from '@/hooks/useFormatter';
import type { Tone } from '@/theme/colors';
import { CheckoutNotice } from './CheckoutNotice';

const STATUS_TONES: Record<Entitlement['status'], Tone> = {
  trial: 'blue',
  active: 'green',
  grace: 'amber',
  expired: 'red',
};

function PlanRow() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { tier, period, status, expiresAt } = useEntitlement();
  const trialDaysLeft = useTrialDaysLeft();

  function describeTerm(): string | undefined {
    if (status === 'expired') return t('billing.settings.readOnly');
    if (trialDaysLeft !== null)
      return t('billing.daysLeft', { count: trialDaysLeft });
    if (expiresAt === null) return undefined;
    const date = formatDate(new Date(expiresAt), 'full');
    return t(
      status === 'active'
        ? 'billing.settings.paidUntil'
        : 'billing.settings.accessUntil',
      { date }
    );
  }

  return (
    <SettingsRow
      icon="sparkles-outline"
      tone="amber"
      title={
        tier === 'none'
          ? t('billing.settings.noPlan')
          : t(`billing.plans.${tier}.${period}`)
      }
      subtitle={describeTerm()}
      trailing={
        <StatusChip
          tone={STATUS_TONES[status]}
          label={t(`billing.statuses.${status}`)}
        />
      }
    />
  );
}

export function SubscriptionSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const manageSubscription = useManageSubscription();
  const showSnackbar = useSnackbar();
  const checkout = useCheckout(text => showSnackbar({ text }));
  return (
    <>
      <SettingsGroup title={t('billing.settings.title')}>
        <PlanRow />
        <SettingsRow
          icon="swap-horizontal-outline"
          tone="primary"
          title={t(
            canWrite ? 'billing.settings.changePlan' : 'billing.settings.renew'
          )}
          onPress={() => navigation.navigate('Paywall')}
        />
        <SettingsRow
          icon="card-outline"
          tone="primary"
          title={t('billing.settings.manage')}
          subtitle={t('billing.settings.manageHint')}
          trailing={<Icon name="open-outline" size={18} color="muted" />}
          onPress={manageSubscription}
        />
        <SettingsRow
          icon="refresh-outline"
          tone="primary"
          title={t(
            checkout.isRestoring ? 'billing.restoring' : 'billing.restore'
          )}
          trailing={null}
          onPress={checkout.startRestore}
        />
      </SettingsGroup>
      <CheckoutNotice checkout={checkout} />
    </>
  );
}
