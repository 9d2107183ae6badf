import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { Grow } from '@/domain/grow';
import type { GrowCosts } from '@/domain/harvest';
import type { WeightFormValues } from '@/domain/harvestForms';
import type { LocalDate } from '@/domain/localDate';
import type { Stage } from '@/domain/stage';
import { saveGrowCosts, saveHarvestWeights } from '@/services/harvest.service';
import { useMoveStage } from '../grows/useGrowMutations';
import { useLocalMutation, type LocalMutation } from '../useLocalMutation';

export function useSaveHarvestWeights(
  onSaved: () => void
): LocalMutation<WeightFormValues> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return useLocalMutation({
    write: (scope, { weights }: WeightFormValues) =>
      saveHarvestWeights(scope, weights),
    onSuccess: () => {
      showSnackbar({ text: t('harvest.weights.saved') });
      onSaved();
    },
  });
}

export function useSaveGrowCosts(
  growId: string,
  onSaved: () => void
): LocalMutation<GrowCosts> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return useLocalMutation({
    write: (scope, costs: GrowCosts) => saveGrowCosts(scope, growId, costs),
    onSuccess: () => {
      showSnackbar({ text: t('harvest.costs.saved') });
      onSaved();
    },
  });
}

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
