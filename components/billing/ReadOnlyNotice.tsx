import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';

export function ReadOnlyNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      icon="lock-closed-outline"
      message={t('billing.readOnly.message')}
      action={{
        label: t('billing.readOnly.action'),
        onPress: () => navigation.navigate('Paywall'),
      }}
    />
  );
}
