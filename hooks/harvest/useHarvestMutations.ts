import { useTranslation } from 'react-i18next';
import type { GrowCosts } from '@/domain/harvest/harvest';
import type { WeightFormValues } from '@/domain/harvest/harvestForms';
import {
  saveGrowCosts,
  saveHarvestWeights,
} from '@/services/harvest/harvest.service';
import { useLocalMutation, type LocalMutation } from '../useLocalMutation';

export function useSaveHarvestWeights(
  onSaved: () => void
): LocalMutation<WeightFormValues> {
  const { t } = useTranslation();
  return useLocalMutation({
    write: (scope, { weights }: WeightFormValues) =>
      saveHarvestWeights(scope, weights),
    getMessage: () => t('harvest.weights.saved'),
    onSuccess: onSaved,
  });
}

export function useSaveGrowCosts(
  growId: string,
  onSaved: () => void
): LocalMutation<GrowCosts> {
  const { t } = useTranslation();
  return useLocalMutation({
    write: (scope, costs: GrowCosts) => saveGrowCosts(scope, growId, costs),
    getMessage: () => t('harvest.costs.saved'),
    onSuccess: onSaved,
  });
}
