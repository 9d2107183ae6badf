import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { StageIllustration } from '@/components/illustrations/StageIllustration';
import { AppButton, EmptyView } from '@/components/ui';
import { useGrowIds } from '@/hooks/grows/useGrowQueries';

interface NoGrowsViewProps {
  /** Why the screen needs a grow. */
  message?: string;
}

/** Shown wherever a screen needs an active grow and there is none. */
export function NoGrowsView({ message }: NoGrowsViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasFinishedGrow = Boolean(useGrowIds().data?.finished.length);
  return (
    <EmptyView
      illustration={<StageIllustration stage="seedling" size={168} />}
      title={t(hasFinishedGrow ? 'grows.empty.nextTitle' : 'grows.empty.title')}
      message={message ?? t('grows.empty.message')}
    >
      <WriteGuard>
        <AppButton
          icon="add"
          label={t(
            hasFinishedGrow ? 'grows.empty.nextAction' : 'grows.empty.action'
          )}
          onPress={() => navigation.navigate('GrowEditor', {})}
        />
      </WriteGuard>
    </EmptyView>
  );
}
