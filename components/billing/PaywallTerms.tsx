import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator, Divider } from 'react-native-paper';
import { AppText, Column, Row, TextButton } from '@/components/ui';
import { useDeleteAccount } from '@/hooks/auth/useDeleteAccount';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useSessionStore } from '@/stores/session.store';
import { SPACING } from '@/theme/metrics';
import { LegalLinks, linkStyles } from './LegalLinks';

/** The foot of the paywall: the renewal terms, the legal links and the account actions. */
export function PaywallTerms() {
  const { t } = useTranslation();
  const email = useSessionStore(session => session.account?.email);
  const signOut = useSignOut();
  const { deleteAccount, isDeleting } = useDeleteAccount();
  return (
    <Column>
      <AppText variant="caption" color="muted" align="center">
        {t('billing.legal.renewal')}
      </AppText>
      <LegalLinks />
      <Divider bold style={styles.divider} />
      <AppText variant="caption" color="muted" align="center">
        {t('billing.signedInAs', { email })}
      </AppText>
      <Row wrap justify="center" style={linkStyles.row}>
        <TextButton label={t('auth.signOut.action')} onPress={signOut} />
        {isDeleting ? (
          <ActivityIndicator size={18} aria-label={t('common.loading')} />
        ) : (
          <TextButton
            color="red"
            label={t('settings.deleteAccount.action')}
            onPress={deleteAccount}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  divider: { marginTop: SPACING.xs, marginBottom: SPACING.lg },
});
