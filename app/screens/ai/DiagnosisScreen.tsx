import { DiagnosisView } from '@/components/doctor/DiagnosisView';
import { QueryView, Screen, ScreenHeader } from '@/components/ui';
import { useDiagnosis } from '@/hooks/ai/useDiagnoses';
import type { RootScreenProps } from '@/types/navigation';

export function DiagnosisScreen({ route }: RootScreenProps<'Diagnosis'>) {
  return (
    <Screen>
      <QueryView
        query={useDiagnosis(route.params.diagnosisId)}
        fallbackHeader={<ScreenHeader />}
      >
        {diagnosis => <DiagnosisView diagnosis={diagnosis} />}
      </QueryView>
    </Screen>
  );
}
