import { useTranslation } from 'react-i18next';
import { DiagnosisForm } from '@/components/doctor/DiagnosisForm';
import { NoGrowsView } from '@/components/grows/NoGrowsView';
import { QueryView, Screen, ScreenHeader } from '@/components/ui';
import { useGrowStates } from '@/hooks/grows/useGrowQueries';
import type { RootScreenProps } from '@/types/navigation';

export function NewDiagnosisScreen({ route }: RootScreenProps<'NewDiagnosis'>) {
  const { growId, potId = null } = route.params;
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader isModal title={t('ai.doctor.start')} />
      <QueryView query={useGrowStates('active')}>
        {growStates => {
          const growState =
            growStates.find(({ grow }) => grow.id === growId) ?? growStates[0];
          if (!growState)
            return <NoGrowsView message={t('ai.doctor.growRequired')} />;
          return (
            <DiagnosisForm
              growStates={growStates}
              defaultGrowState={growState}
              defaultPotId={potId}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
