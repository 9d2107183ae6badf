import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useDeleteAccount } from '@/hooks/auth/useDeleteAccount';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function AccountSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const { deleteAccount, isDeleting } = useDeleteAccount();
  return (
    <SettingsGroup title={t('settings.account')}>
      <SettingsRow
        icon="information-circle-outline"
        tone="primary"
        title={t('settings.about.title')}
        onPress={() => navigation.navigate('About')}
      />
      <SettingsRow
        icon="log-out-outline"
        tone="primary"
        title={t('auth.signOut.action')}
        trailing={null}
        onPress={signOut}
      />
      <SettingsRow
        icon="trash-outline"
        tone="red"
        title={t('settings.deleteAccount.action')}
        titleColor="red"
        trailing={
          isDeleting && (
            <ActivityIndicator size={18} aria-label={t('common.loading')} />
          )
        }
        onPress={deleteAccount}
      />
    </SettingsGroup>
  );
}
