import { useTranslation } from 'react-i18next';
import { AppButton, EmptyView, Screen } from '@/components/ui';
import type { AuthScreenProps } from '@/types/navigation';

export function AgeBlockScreen({ navigation }: AuthScreenProps<'AgeBlock'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyView
        icon="hand-left-outline"
        title={t('auth.ageBlock.title')}
        message={t('auth.ageBlock.message')}
      >
        <AppButton
          variant="text"
          label={t('auth.ageBlock.back')}
          onPress={navigation.goBack}
        />
      </EmptyView>
    </Screen>
  );
}
