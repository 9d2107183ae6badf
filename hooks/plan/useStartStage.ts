import { useNavigation } from '@react-navigation/native';
import type { Grow } from '@/domain/grows/grow';
import type { LocalDate } from '@/domain/localDate';
import type { Stage } from '@/domain/stage';
import { useMoveStage } from '../grows/useGrowMutations';

/** Returns a function that starts `stage`. After a harvest or jarring it opens the weight editor. */
export function useStartStage(
  grow: Grow,
  stage: Stage
): (date: LocalDate) => void {
  const navigation = useNavigation();
  const moveStage = useMoveStage(grow, () => {
    if (stage === 'drying' || stage === 'curing')
      navigation.navigate('WeightEditor', {
        growId: grow.id,
        requestedField: stage === 'drying' ? 'wetWeightG' : 'dryWeightG',
      });
  });
  return date => moveStage.mutate({ stage, date });
}
